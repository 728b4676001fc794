import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

test('a render error shows a screen that can retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function Child() {
    if (isFailing) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  isFailing = false;
  await fireEvent.press(screen.getByTestId('crash-retry-button'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
