import { createFakeAudio } from '../dev/fakes/audio';
import { createFakeFiles } from '../dev/fakes/files';
import { createFakeHaptics } from '../dev/fakes/haptics';
import { createFakeNotifications } from '../dev/fakes/notifications';
import { createFakeKeepAwake } from '../dev/fakes/keepAwake';
import { createFakePhotos } from '../dev/fakes/photos';
import { createMemoryStorage } from '../dev/fakes/storage';
import { createFakeWidgets } from '../dev/fakes/widgets';
import { type Seed, writeSeed } from '../dev/seeds';
import { createDevEnvironment } from '../dev/standIns';
import { MONDAY } from '../src/domain/calendar';
import { createSeededRandom } from '../src/domain/random';
import type { Services } from '../src/services/services';

/** A Wednesday. */
export const TODAY = '2027-03-10';

/** Fakes of every service, with `seed` stored and the clock at 10:00 on TODAY. Reuse them to test a restart. */
export function createTestServices(seed: Seed = {}) {
  const environment = createDevEnvironment(
    createMemoryStorage(),
    createMemoryStorage(),
  );
  environment.standIns.clock.setDate(new Date(`${TODAY}T10:00:00`));
  writeSeed(environment.standIns.storage, seed);
  const services = {
    ...environment.standIns,
    audio: createFakeAudio(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications(environment.switches),
    keepAwake: createFakeKeepAwake(),
    photos: createFakePhotos(environment),
    random: createSeededRandom(1),
    region: { getFirstWeekday: () => MONDAY },
    widgets: createFakeWidgets(),
  } satisfies Services;
  return { services, switches: environment.switches };
}
