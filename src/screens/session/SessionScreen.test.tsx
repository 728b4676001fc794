import { act, screen } from '@testing-library/react-native';
import { pressElement } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

async function renderSession(testServices = createTestServices()) {
  await renderApp(testServices.services, 'session');
  return { ...testServices, audio: testServices.services.audio };
}

async function renderStartedSession() {
  const result = await renderSession();
  await pressElement('session-start-button');
  const playSeconds = seconds =>
    act(() => {
      result.audio.context.advanceSeconds(seconds);
      jest.runOnlyPendingTimers();
    });
  return { ...result, playSeconds };
}

it('plays a switch when it is selected', async () => {
  const { audio } = await renderSession();
  await pressElement('session-switch-option-blue_click');
  expect(screen.getByTestId('session-switch-option-blue_click')).toBeChecked();
  expect(audio.listStartedSamples()).toMatchObject([
    { bankId: 'blue_click', direction: 'press' },
    { bankId: 'blue_click', direction: 'release' },
  ]);
});

it('starts with the selected switch and length', async () => {
  const { audio } = await renderSession();
  await pressElement('session-switch-option-soft_red');
  await pressElement('session-length-option-15');
  await pressElement('session-start-button');
  expect(screen.getByText('15:00')).toBeOnTheScreen();
  expect(audio.listStartedSamples().at(-1).bankId).toBe('soft_red');
});

it('offers the last choices after a restart', async () => {
  const testServices = await renderSession();
  await pressElement('session-switch-option-soft_red');
  await pressElement('session-length-option-10');
  await pressElement('session-start-button');
  await screen.unmount();
  await renderSession(testServices);
  expect(screen.getByTestId('session-switch-option-soft_red')).toBeChecked();
  expect(screen.getByTestId('session-length-option-10')).toBeChecked();
});

it('counts down on the audio clock', async () => {
  const { playSeconds } = await renderStartedSession();
  await playSeconds(65.5);
  expect(screen.getByText('3:55')).toBeOnTheScreen();
});

it('shows the time at which headphones were unplugged in the background', async () => {
  const { audio, switches, playSeconds } = await renderStartedSession();
  await act(() => switches.setState({ appState: 'background' }));
  await playSeconds(30.5);
  await act(() => audio.unplugHeadphones());
  await act(() => switches.setState({ appState: 'foreground' }));
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByText('4:30')).toBeOnTheScreen();
});

it('explains why it cannot resume during a call', async () => {
  const { audio } = await renderStartedSession();
  await act(() => audio.beginCall());
  await pressElement('session-pause-button');
  expect(screen.getByText(/If you’re on a call/)).toBeOnTheScreen();
});

it('shows the new totals when the session finishes', async () => {
  const { playSeconds } = await renderStartedSession();
  await playSeconds(301);
  expect(screen.getByText('Session complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('Listened: 5 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
});

it('adds minutes and no streak day when ended early', async () => {
  const { playSeconds } = await renderStartedSession();
  await playSeconds(90);
  await pressElement('session-stop-button');
  expect(screen.getByLabelText('Listened: 1 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});

it('saves on retry after the storage was full', async () => {
  const { switches, playSeconds } = await renderStartedSession();
  switches.setState({ storage: 'full' });
  await playSeconds(301);
  switches.setState({ storage: 'available' });
  await pressElement('session-retry-button');
  expect(screen.getByLabelText('Listened: 5 min')).toBeOnTheScreen();
});

it('keeps playing when leaving is cancelled', async () => {
  const { audio } = await renderStartedSession();
  await pressElement('header-back-button');
  await pressElement('session-leave-dialog-cancel');
  expect(audio.notification.isPlaying).toBe(true);
});
