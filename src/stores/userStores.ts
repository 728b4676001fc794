import type { Design } from '../domain/design';
import {
  type DailyTaps,
  dailyTapsSchema,
  type Favorite,
  favoriteSchema,
  type GameScore,
  gameScoreSchema,
  type Recent,
  recentSchema,
  type Session,
  sessionSchema,
} from '../domain/records';
import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '../domain/settings';
import { type UserData, userDesignSchema } from '../domain/userData';
import { type Collection, createCollection } from './persistence/collection';
import type { Database, Entry } from './persistence/database';
import { createStoredValue, type StoredValue } from './persistence/storedValue';

/** The stores behind `UserData`. */
export interface UserStores {
  settings: StoredValue<Settings>;
  /** User designs only; the catalog is bundled. */
  designs: Collection<Design>;
  favorites: Collection<Favorite>;
  recents: Collection<Recent>;
  /** Flushed counts. `TapCounter` holds the live figures. */
  dailyTaps: Collection<DailyTaps>;
  sessions: Collection<Session>;
  gameScores: Collection<GameScore>;
}

export function createUserStores(database: Database): UserStores {
  return {
    settings: createStoredValue(
      database,
      'settings',
      settingsSchema,
      DEFAULT_SETTINGS,
    ),
    designs: createCollection(
      database,
      'design',
      userDesignSchema,
      design => design.id,
    ),
    favorites: createCollection(
      database,
      'favorite',
      favoriteSchema,
      favorite => favorite.designId,
    ),
    recents: createCollection(
      database,
      'recent',
      recentSchema,
      recent => recent.designId,
    ),
    dailyTaps: createCollection(
      database,
      'taps',
      dailyTapsSchema,
      day => day.date,
    ),
    sessions: createCollection(
      database,
      'session',
      sessionSchema,
      session => session.id,
    ),
    gameScores: createCollection(
      database,
      'score',
      gameScoreSchema,
      score => score.id,
    ),
  };
}

export function readUserData(stores: UserStores): UserData {
  return {
    settings: stores.settings.get(),
    designs: stores.designs.list(),
    favorites: stores.favorites.list(),
    recents: stores.recents.list(),
    dailyTaps: stores.dailyTaps.list(),
    sessions: stores.sessions.list(),
    gameScores: stores.gameScores.list(),
  };
}

export function toUserEntries(stores: UserStores, data: UserData): Entry[] {
  return [
    stores.settings.toEntry(data.settings),
    ...data.designs.map(stores.designs.toEntry),
    ...data.favorites.map(stores.favorites.toEntry),
    ...data.recents.map(stores.recents.toEntry),
    ...data.dailyTaps.map(stores.dailyTaps.toEntry),
    ...data.sessions.map(stores.sessions.toEntry),
    ...data.gameScores.map(stores.gameScores.toEntry),
  ];
}
