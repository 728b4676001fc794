import type { Design } from './design';
import type { Settings } from './settings';
import type { UserData } from './userData';

export interface ImportSummary {
  addedDesignCount: number;
  updatedDesignCount: number;
  favoriteCount: number;
  recentCount: number;
  tapCount: number;
  sessionCount: number;
  scoreCount: number;
  changesSettings: boolean;
}

export interface ImportPlan {
  /** The records to write. An import never removes a record. */
  changes: UserData;
  summary: ImportSummary;
}

/** Selects the imported items that are new or rank above the stored item with the same id. */
function selectChanges<Item>(
  storedItems: Item[],
  importedItems: Item[],
  getId: (item: Item) => string,
  getRank: (item: Item) => number = () => 0,
): Item[] {
  const ranks = new Map(storedItems.map(item => [getId(item), getRank(item)]));
  const changes = new Map<string, Item>();
  for (const item of importedItems) {
    if (getRank(item) > (ranks.get(getId(item)) ?? -Infinity)) {
      ranks.set(getId(item), getRank(item));
      changes.set(getId(item), item);
    }
  }
  return [...changes.values()];
}

/** An export has no photos, so an imported edit keeps the stored photo unless it changed the scene. */
function keepStoredPhoto(
  design: Design,
  storedDesign: Design | undefined,
): Design {
  return storedDesign?.sceneId === design.sceneId
    ? { ...design, scenePhotoUri: storedDesign.scenePhotoUri }
    : design;
}

/** The weekly goal is derived from the tap history, so it is not a preference. */
function serializePreferences(settings: Settings): string {
  return JSON.stringify(
    { ...settings, weeklyGoal: undefined, weeklyGoalDate: undefined },
    Object.keys(settings).sort(),
  );
}

/** Merges `imported` into `stored`. Importing the same file again changes nothing. */
export function planImport(stored: UserData, imported: UserData): ImportPlan {
  const storedDesigns = new Map(
    stored.designs.map(design => [design.id, design]),
  );
  const changes: UserData = {
    settings: imported.settings,
    designs: selectChanges(
      stored.designs,
      imported.designs,
      design => design.id,
      design => Date.parse(design.updatedAt),
    ).map(design => keepStoredPhoto(design, storedDesigns.get(design.id))),
    favorites: selectChanges(
      stored.favorites,
      imported.favorites,
      favorite => favorite.designId,
    ),
    recents: selectChanges(
      stored.recents,
      imported.recents,
      recent => recent.designId,
      recent => Date.parse(recent.openedAt),
    ),
    dailyTaps: selectChanges(
      stored.dailyTaps,
      imported.dailyTaps,
      day => day.date,
      day => day.taps,
    ),
    sessions: selectChanges(
      stored.sessions,
      imported.sessions,
      session => session.id,
      session => session.minutes,
    ),
    gameScores: selectChanges(
      stored.gameScores,
      imported.gameScores,
      score => score.id,
    ),
  };
  const storedTaps = new Map(stored.dailyTaps.map(day => [day.date, day.taps]));
  const updatedDesignCount = changes.designs.filter(design =>
    storedDesigns.has(design.id),
  ).length;

  return {
    changes,
    summary: {
      addedDesignCount: changes.designs.length - updatedDesignCount,
      updatedDesignCount,
      favoriteCount: changes.favorites.length,
      recentCount: changes.recents.length,
      tapCount: changes.dailyTaps.reduce(
        (total, day) => total + day.taps - (storedTaps.get(day.date) ?? 0),
        0,
      ),
      sessionCount: changes.sessions.length,
      scoreCount: changes.gameScores.length,
      changesSettings:
        serializePreferences(stored.settings) !==
        serializePreferences(imported.settings),
    },
  };
}
