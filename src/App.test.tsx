import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../testing/renderApp';
import { createTestServices } from '../testing/testServices';

test('opens on Home', async () => {
  await renderApp(createTestServices().services);

  expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
});

test('a link opens its screen with Home beneath', async () => {
  await renderApp(createTestServices().services, 'records');

  await fireEvent.press(screen.getByTestId('header-back-button'));

  expect(await screen.findByTestId('home-screen')).toBeOnTheScreen();
});
