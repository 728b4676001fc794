import type { RandomSource } from '../domain/random';
import type { AdsProvider } from './ads';
import type { AudioService } from './audio';
import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { FileService } from './files';
import type { Haptics } from './haptics';
import type { Connectivity } from './connectivity';
import type { KeepAwake } from './keepAwake';
import type { LegalLinks } from './legalLinks';
import type { Lifecycle } from './lifecycle';
import type { NotificationService } from './notifications';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { RankingService } from './ranking';
import type { Region } from './region';
import type { KeyValueStorage } from './storage';
import type { WidgetService } from './widgets';

/** Everything outside the app's own logic. Each entry point passes one set to `App`. */
export interface Services {
  ads: AdsProvider;
  audio: AudioService;
  billing: BillingService;
  clock: Clock;
  files: FileService;
  haptics: Haptics;
  connectivity: Connectivity;
  keepAwake: KeepAwake;
  /** Null in a bundle built without their URLs, which a native release build refuses. */
  legalLinks: LegalLinks | null;
  lifecycle: Lifecycle;
  notifications: NotificationService;
  photos: PhotoService;
  /** Absent in a release, which has no push vendor. */
  push?: PushService;
  random: RandomSource;
  /** Null in a build without a server address. */
  ranking: RankingService | null;
  region: Region;
  storage: KeyValueStorage;
  widgets: WidgetService;
}
