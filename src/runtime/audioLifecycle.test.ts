import { createTestRuntime } from '../../testing/testRuntime';
import { startAudioLifecycle } from './audioLifecycle';
import { deleteAllData } from './deleteAllData';

test('delete all stops a paused playback, so that a session cannot save its earlier minutes again', async () => {
  const { runtime } = createTestRuntime();
  startAudioLifecycle(runtime);
  const playback = runtime.scheduler.startPlayback({ events: [], bankIds: [] });
  playback.pause();

  await deleteAllData(runtime);

  expect(playback.getStatus()).toBe('stopped');
});
