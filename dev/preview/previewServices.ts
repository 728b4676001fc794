import { deviceRegion } from '../../src/native/region';
import type { Services } from '../../src/services/services';
import { createFakeHaptics } from '../fakes/haptics';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakeKeepAwake } from '../fakes/keepAwake';
import { createFakePhotos } from '../fakes/photos';
import { createFakeWidgets } from '../fakes/widgets';
import type { DevEnvironment } from '../standIns';
import { createBrowserFiles } from './browserFiles';
import { createPreviewAudio } from './previewAudio';
import { pickPreviewPhoto } from './previewPhotoPicker';

/** The shared stand-ins, the adapters that have a browser build, and fakes for the rest. */
export function createPreviewServices(environment: DevEnvironment): Services {
  return {
    ...environment.standIns,
    audio: createPreviewAudio(environment.standIns.clock),
    files: createBrowserFiles(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications(environment.switches),
    keepAwake: createFakeKeepAwake(),
    photos: createFakePhotos(environment, pickPreviewPhoto),
    random: Math.random,
    region: deviceRegion,
    widgets: createFakeWidgets(),
  };
}
