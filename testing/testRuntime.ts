import type { Seed } from '../dev/seeds';
import { createRuntime } from '../src/runtime/createRuntime';
import { createTestServices } from './testServices';

/** A runtime on fakes, with no task started. `createRuntime(services)` acts as a restart. */
export function createTestRuntime(seed: Seed = {}) {
  const { services, switches } = createTestServices(seed);
  return { runtime: createRuntime(services), services, switches };
}
