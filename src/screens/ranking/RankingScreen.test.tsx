import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressElement } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

it('makes no request before Join is pressed', async () => {
  const { services } = createTestServices();
  await renderApp(services, 'ranking');
  await fireEvent.press(screen.getByTestId('ranking-suggest-button'));
  expect(services.ranking.calls).toEqual([]);
});

it('fetches the leaderboard again on pull to refresh', async () => {
  const { services, switches } = createTestServices();
  await renderApp(services, 'ranking');
  await fireEvent.press(screen.getByTestId('ranking-join-button'));
  await screen.findByTestId('ranking-row-4');
  switches.setState({ rankingRivals: 'none' });
  await act(() =>
    screen.getByTestId('ranking-list').props.refreshControl.props.onRefresh(),
  );
  expect(screen.getByTestId('ranking-empty-state')).toBeOnTheScreen();
});

it('returns to an open game instead of stacking another', async () => {
  const { services, switches } = createTestServices();
  switches.setState({ rankingRivals: 'none' });
  await renderApp(services, 'game');
  await pressElement('game-ranking-button');
  await pressElement('ranking-join-button');
  await pressElement('ranking-leaderboard-segment-grid2');
  await fireEvent.press(screen.getByLabelText('Play the game'));
  expect(
    screen.getAllByTestId('game-screen', { includeHiddenElements: true }),
  ).toHaveLength(1);
});
