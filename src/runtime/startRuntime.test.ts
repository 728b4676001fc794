import { launchRuntime } from '../../testing/testRuntime';
import { TODAY, createTestServices } from '../../testing/testServices';
import { deleteAllData } from './deleteAllData';

function startTestRuntime(seed) {
  const { services, switches } = createTestServices(seed);
  return { runtime: launchRuntime(services), services, switches };
}

test('today’s taps return to 0 at midnight while the app is open', () => {
  const { runtime, services } = startTestRuntime({
    dailyTaps: [{ date: TODAY, taps: 7 }],
  });

  services.clock.setDate(new Date(`${TODAY}T23:59:59.500`));
  jest.advanceTimersByTime(1000);

  expect(runtime.tapCounter.liveStore.getState()).toEqual({
    todayTaps: 0,
    lifetimeTaps: 7,
  });
});

test('going to the background stores pending taps', () => {
  const { runtime, switches } = startTestRuntime();
  runtime.tapCounter.addTap();

  switches.setState({ appState: 'background' });

  expect(runtime.dailyTaps.list()).toEqual([{ date: TODAY, taps: 1 }]);
});

test.each([
  ['2027-03-14T23:00:00', 500],
  ['2027-03-15T00:00:01', 3300],
  ['2027-03-18T09:00:00', 3300],
])(
  'this week’s taps change the goal from the next Monday: %s gives %d',
  (dateTime, expectedGoal) => {
    const { runtime, services } = startTestRuntime({
      dailyTaps: [{ date: TODAY, taps: 12_000 }],
    });

    services.clock.setDate(new Date(dateTime));
    jest.advanceTimersByTime(1000);

    expect(runtime.settings.get().weeklyGoal).toBe(expectedGoal);
  },
);

test('the tap that reaches a threshold announces the unlock', () => {
  const { runtime } = startTestRuntime({
    dailyTaps: [{ date: TODAY, taps: 998 }],
  });

  runtime.tapCounter.addTap();
  expect(runtime.toasts.store.getState()).toBeNull();
  runtime.tapCounter.addTap();

  expect(runtime.toasts.store.getState().tone).toBe('unlock');
});

test('delete all discards taps that were not yet stored', async () => {
  const { runtime } = startTestRuntime();
  runtime.tapCounter.addTap();

  await deleteAllData(runtime);
  jest.advanceTimersByTime(2000);

  expect(runtime.dailyTaps.list()).toEqual([]);
});

test('delete all removes exported files', async () => {
  const { runtime, services } = startTestRuntime();
  await services.files.shareJsonFile('export.json', '{}');

  await deleteAllData(runtime);

  expect(services.files.sharedFiles.size).toBe(0);
});
