/** @jest-environment ./testing/timeZoneEnvironment.js */
import { createTestRuntime } from '../../testing/testRuntime';
import { TODAY } from '../../testing/testServices';

beforeEach(() => {
  setTimeZone('UTC');
});

test('a tap writes nothing to storage', () => {
  const { runtime, services } = createTestRuntime();
  const set = jest.spyOn(services.storage, 'set');

  runtime.tapCounter.addTap();

  expect(set).not.toHaveBeenCalled();
});

test('taps are stored within a second, even during continuous tapping', () => {
  const { runtime } = createTestRuntime();

  runtime.tapCounter.addTap();
  jest.advanceTimersByTime(900);
  runtime.tapCounter.addTap();
  jest.advanceTimersByTime(100);

  expect(runtime.dailyTaps.list()).toEqual([{ date: TODAY, taps: 2 }]);
});

test('taps on either side of midnight keep their own dates', () => {
  const { runtime, services } = createTestRuntime();
  services.clock.setDate(new Date('2026-12-31T23:59:59.900'));

  runtime.tapCounter.addTap();
  jest.advanceTimersByTime(200);
  runtime.tapCounter.addTap();
  runtime.tapCounter.flushTaps();

  expect(runtime.dailyTaps.list()).toEqual([
    { date: '2026-12-31', taps: 1 },
    { date: '2027-01-01', taps: 1 },
  ]);
});

test('a time zone change back to yesterday continues that day’s count', () => {
  const { runtime } = createTestRuntime({
    dailyTaps: [{ date: '2027-03-09', taps: 40 }],
  });
  runtime.tapCounter.addTap();

  setTimeZone('Pacific/Pago_Pago');
  runtime.tapCounter.addTap();

  expect(runtime.tapCounter.liveStore.getState()).toEqual({
    todayTaps: 41,
    lifetimeTaps: 42,
  });
});

test('taps counted on a full disk are stored once there is space', () => {
  const { runtime, switches } = createTestRuntime();
  switches.setState({ storage: 'full' });
  runtime.tapCounter.addTap();
  runtime.tapCounter.flushTaps();

  switches.setState({ storage: 'available' });
  runtime.tapCounter.flushTaps();

  expect(runtime.dailyTaps.list()).toEqual([{ date: TODAY, taps: 1 }]);
});
