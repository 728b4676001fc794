import { flushPromises } from '../../../testing/flushPromises';
import { createTestServices, TODAY } from '../../../testing/testServices';
import { createRuntime } from '../../runtime/createRuntime';
import { startTypingSession } from './typingSession';

async function startSession(minutes = 5) {
  const { services, switches } = createTestServices();
  const runtime = createRuntime(services);
  const { playback } = startTypingSession(runtime, {
    bankId: 'soft_red',
    minutes,
  });
  await flushPromises();
  const { audio } = services;
  return {
    runtime,
    services,
    switches,
    playback,
    audio,
    context: audio.context,
  };
}

it('saves a finished session as completed', async () => {
  const { runtime, context } = await startSession();
  context.advanceSeconds(301);
  expect(runtime.sessions.list()).toMatchObject([
    { minutes: 5, completed: true, date: TODAY },
  ]);
});

it.each([
  [59, []],
  [60.2, [{ minutes: 1, completed: false }]],
  [179, [{ minutes: 2, completed: false }]],
])('stopped after %d s, saves %j', async (seconds, expectedSessions) => {
  const { runtime, context, playback } = await startSession();
  context.advanceSeconds(seconds);
  playback.stop();
  expect(runtime.sessions.list()).toMatchObject(expectedSessions);
});

it('does not count the time of a pause', async () => {
  const { runtime, context, playback } = await startSession();
  context.advanceSeconds(30);
  playback.pause();
  context.advanceSeconds(600);
  playback.stop();
  expect(runtime.sessions.list()).toEqual([]);
});

it('keeps minutes played in the background when the app is killed', async () => {
  const { services, switches, context } = await startSession();
  switches.setState({ appState: 'background' });
  context.advanceSeconds(125);
  expect(createRuntime(services).sessions.list()).toMatchObject([
    { minutes: 2, completed: false },
  ]);
});

it('dates a session that crosses midnight by its last minute', async () => {
  const { runtime, services, context } = await startSession();
  context.advanceSeconds(120);
  services.clock.setDate(new Date('2027-03-11T00:01:00'));
  context.advanceSeconds(181);
  expect(runtime.sessions.list()).toMatchObject([{ date: '2027-03-11' }]);
});

it('fades over the last 10 seconds only', async () => {
  const { audio, context } = await startSession();
  context.advanceSeconds(301);
  const listGains = (fromSeconds, toSeconds) =>
    audio
      .listStartedSamples()
      .filter(({ startSeconds }) => startSeconds > fromSeconds)
      .filter(({ startSeconds }) => startSeconds < toSeconds)
      .map(({ gain }) => gain);
  expect(Math.min(...listGains(0, 290))).toBeGreaterThan(0.6);
  expect(Math.max(...listGains(297.1, 301))).toBeLessThan(0.3);
});

it('bounds the live sources through 15 minutes', async () => {
  const { context, playback } = await startSession(15);
  const liveCounts = [];
  playback.subscribeToProgress(() => liveCounts.push(context.liveSources.size));
  context.advanceSeconds(901);
  expect(Math.max(...liveCounts)).toBeLessThan(40);
  expect(context.liveSources.size).toBe(0);
});
