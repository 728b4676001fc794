import { type AudioEngine, createAudioEngine } from '../audio/audioEngine';
import { createScheduler, type Scheduler } from '../audio/scheduler';
import { commonStrings } from '../localization/common';
import { createEmitter, type Emitter } from '../services/emitter';
import type { Services } from '../services/services';
import {
  createDesignLibrary,
  type DesignLibrary,
} from '../stores/designLibrary';
import {
  createMissingPhotos,
  type MissingPhotos,
} from '../stores/missingPhotos';
import { type Database, openDatabase } from '../stores/persistence/database';
import {
  createRefreshNotificationStore,
  type RefreshNotificationStore,
} from '../stores/refreshNotificationStore';
import { createStudioStore, type StudioStore } from '../stores/studioStore';
import {
  createSubscriptionStore,
  type SubscriptionStore,
} from '../stores/subscriptionStore';
import {
  createRankingStore,
  type RankingStore,
} from '../stores/ranking/rankingStore';
import { createTapCounter, type TapCounter } from '../stores/tapCounter';
import { createToastStore, type ToastStore } from '../stores/toastStore';
import { createTodayStore, type TodayStore } from '../stores/todayStore';
import { createUserStores, type UserStores } from '../stores/userStores';

/** The long-lived objects of one running app. */
export interface Runtime extends UserStores {
  services: Services;
  audioEngine: AudioEngine;
  scheduler: Scheduler;
  database: Database;
  library: DesignLibrary;
  missingPhotos: MissingPhotos;
  refreshNotification: RefreshNotificationStore;
  studio: StudioStore;
  subscription: SubscriptionStore;
  /** Null in a build without a server address. */
  ranking: RankingStore | null;
  tapCounter: TapCounter;
  toasts: ToastStore;
  today: TodayStore;
  /** Emits around "delete all": `before` while the records still exist, `after` once the stores have reloaded. */
  dataDeletion: Emitter<'before' | 'after'>;
}

/** Loads the stores. Timers and service subscriptions belong in `startRuntime`. */
export function createRuntime(services: Services): Runtime {
  const toasts = createToastStore();
  const database = openDatabase(services.storage, () =>
    toasts.showToast(commonStrings.storageFull, 'error'),
  );
  const userStores = createUserStores(database);
  const today = createTodayStore(services.clock);
  const tapCounter = createTapCounter(database, userStores.dailyTaps, today);
  const library = createDesignLibrary(userStores, tapCounter, services);
  const audioEngine = createAudioEngine({
    ...services,
    getSettings: userStores.settings.get,
  });

  return {
    ...userStores,
    services,
    audioEngine,
    scheduler: createScheduler({ ...services, engine: audioEngine }),
    database,
    library,
    missingPhotos: createMissingPhotos(),
    refreshNotification: createRefreshNotificationStore(
      database,
      services.notifications,
    ),
    studio: createStudioStore(database, library, services),
    subscription: createSubscriptionStore(database, services.billing),
    ranking:
      services.ranking &&
      createRankingStore({
        ...userStores,
        service: services.ranking,
        clock: services.clock,
        database,
        tapCounter,
        today,
      }),
    tapCounter,
    toasts,
    today,
    dataDeletion: createEmitter(),
  };
}
