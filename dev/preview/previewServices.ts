import { deviceRegion } from '../../src/native/region';
import type { Services } from '../../src/services/services';
import type { DevEnvironment } from '../standIns';

/** The shared stand-ins, the adapters that have a browser build, and fakes for the rest. */
export function createPreviewServices(environment: DevEnvironment): Services {
  return {
    ...environment.standIns,
    random: Math.random,
    region: deviceRegion,
  };
}
