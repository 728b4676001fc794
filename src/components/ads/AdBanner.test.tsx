import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

test('leaving for a keyboard hides the banner', async () => {
  const { services } = createTestServices();
  await renderApp(services);
  expect(services.ads.getVisibleCount()).toBe(1);

  await fireEvent.press(screen.getByTestId('ad-banner-link'));

  expect(screen.getByTestId('board-screen')).toBeOnTheScreen();
  expect(services.ads.getVisibleCount()).toBe(0);
});

test('subscribing removes the banner and hides the ad', async () => {
  const { services, switches } = createTestServices();
  await renderApp(services);

  await act(async () => switches.setState({ entitlement: 'active' }));

  expect(screen.queryByTestId('ad-banner')).toBeNull();
  expect(services.ads.getVisibleCount()).toBe(0);
});

test('a known subscriber’s launch requests no ad', async () => {
  const { services, switches } = createTestServices();
  switches.setState({ entitlement: 'active' });
  await (await renderApp(services)).unmount();
  const showBanner = jest.spyOn(services.ads, 'showBanner');

  await renderApp(services);

  expect(showBanner).not.toHaveBeenCalled();
});
