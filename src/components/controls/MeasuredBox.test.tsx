import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { MeasuredBox } from './MeasuredBox';

async function renderWithLayouts(...layouts) {
  await render(
    <MeasuredBox
      renderContent={({ width, height }) => <Text>{`${width}x${height}`}</Text>}
    />,
  );
  for (const layout of layouts) {
    await fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
  }
}

test('a box that loses its height removes its content', async () => {
  await renderWithLayouts({ width: 80, height: 60 }, { width: 80, height: 0 });

  expect(screen.queryByText('80x60')).toBeNull();
});

test('a box on a hidden screen keeps its content', async () => {
  await renderWithLayouts({ width: 80, height: 60 }, { width: 0, height: 0 });

  expect(screen.getByText('80x60')).toBeOnTheScreen();
});
