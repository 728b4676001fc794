import type { Seed } from '../dev/seeds';
import { createRuntime } from '../src/runtime/createRuntime';
import { startRuntime } from '../src/runtime/startRuntime';
import type { Unsubscribe } from '../src/services/emitter';
import type { Services } from '../src/services/services';
import { createTestServices } from './testServices';

/** A runtime on fakes, with no task started. */
export function createTestRuntime(seed: Seed = {}) {
  const { services, switches } = createTestServices(seed);
  return { runtime: createRuntime(services), services, switches };
}

let stopTask: Unsubscribe | undefined;

function stopRuntime() {
  stopTask?.();
  stopTask = undefined;
}

afterEach(stopRuntime);

/** Returns a new runtime that runs `startTask` until the test ends. A second call acts as a restart. */
export function launchRuntime(services: Services, startTask = startRuntime) {
  stopRuntime();
  const runtime = createRuntime(services);
  stopTask = startTask(runtime);
  return runtime;
}
