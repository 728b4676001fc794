import { deviceRegion } from '../../src/native/region';
import type { Services } from '../../src/services/services';
import type { DevEnvironment } from '../standIns';
import { createPreviewAudio } from './previewAudio';

/** The shared stand-ins, the adapters that have a browser build, and fakes for the rest. */
export function createPreviewServices(environment: DevEnvironment): Services {
  return {
    ...environment.standIns,
    audio: createPreviewAudio(environment.standIns.clock),
    random: Math.random,
    region: deviceRegion,
  };
}
