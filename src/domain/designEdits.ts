import { colord } from 'colord';
import isEqual from 'fast-deep-equal';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import {
  type Design,
  type Effect,
  EFFECTS,
  KEY_GRIDS,
  type KeyboardSize,
  MAX_NAME_GRAPHEMES,
} from './design';
import { EMPTY_LEGEND, type Legend, legendSchema } from './legend';

/** The fields of a design that Studio edits. */
export type DesignContent = Omit<
  Design,
  'id' | 'isCatalog' | 'unlockTaps' | 'createdAt' | 'updatedAt'
>;

export type DesignEdit = Partial<DesignContent>;

export type TextLegendType = 'letter' | 'word';

const HEX_COLOR_PATTERN = /^#?(?:[0-9a-f]{3}){1,2}$/i;

/** Colours and effects are put in canonical form, so that equal designs compare as equal. */
export function getDesignContent(design: Design): DesignContent {
  return {
    name: design.name,
    size: design.size,
    switchBankId: design.switchBankId,
    heightMm: design.heightMm,
    material: design.material,
    caseType: design.caseType,
    capColors: design.capColors.map(color => color.toUpperCase()),
    legends: design.legends,
    sceneId: design.sceneId,
    scenePhotoUri: design.scenePhotoUri,
    led: design.led,
    effects: EFFECTS.filter(effect => design.effects.includes(effect)),
    burst: design.burst,
    vibration: design.vibration,
  };
}

/** The edit that turns `before` into `after`. The per-key fields come together, so their lengths always match `size`. */
export function diffDesigns(
  before: DesignContent,
  after: DesignContent,
): DesignEdit {
  const edit: DesignEdit = Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => !isEqual(value, before[field as keyof DesignContent]),
    ),
  );
  const { size, capColors, legends } = after;
  return edit.capColors || edit.legends
    ? { ...edit, size, capColors, legends }
    : edit;
}

/** Keys keep their row and column. An added key has no legend and the colour of the nearest key. */
export function resizeKeyboard(
  design: DesignContent,
  size: KeyboardSize,
): DesignEdit {
  const { columnCount, rowCount } = KEY_GRIDS[design.size];
  const sourceKeys = Array.from({ length: size }, (_, keyIndex) => {
    const row = Math.floor(keyIndex / KEY_GRIDS[size].columnCount);
    const column = keyIndex % KEY_GRIDS[size].columnCount;
    return {
      index:
        Math.min(row, rowCount - 1) * columnCount +
        Math.min(column, columnCount - 1),
      isAdded: row >= rowCount || column >= columnCount,
    };
  });
  return {
    size,
    capColors: sourceKeys.flatMap(({ index }) => design.capColors[index] ?? []),
    legends: sourceKeys.flatMap(({ index, isAdded }) =>
      isAdded ? EMPTY_LEGEND : (design.legends[index] ?? []),
    ),
  };
}

export function recolorKeys(
  design: DesignContent,
  keyIndices: readonly number[],
  getColor: (keyIndex: number) => string,
): DesignEdit {
  return {
    capColors: design.capColors.map((color, keyIndex) =>
      keyIndices.includes(keyIndex) ? getColor(keyIndex).toUpperCase() : color,
    ),
  };
}

export function setKeyLegend(
  design: DesignContent,
  keyIndex: number,
  legend: Legend,
): DesignEdit {
  return {
    legends: design.legends.map((current, index) =>
      index === keyIndex ? legend : current,
    ),
  };
}

export function toggleEffect(
  design: DesignContent,
  toggledEffect: Effect,
): DesignEdit {
  return {
    effects: EFFECTS.filter(
      effect => design.effects.includes(effect) !== (effect === toggledEffect),
    ),
  };
}

/** Accepts 3 or 6 hex digits, with or without "#". Returns "#RRGGBB", or null for any other `text`. */
export function parseHexColor(text: string): string | null {
  const hex = text.trim();
  return HEX_COLOR_PATTERN.test(hex)
    ? colord(hex.replace(/^#?/, '#')).toHex().toUpperCase()
    : null;
}

/** Blank `text` gives no legend. Returns null when `text` is too long for `type`. */
export function parseTextLegend(
  type: TextLegendType,
  text: string,
): Legend | null {
  return text.trim() === ''
    ? EMPTY_LEGEND
    : (legendSchema.safeParse({ type, value: text }).data ?? null);
}

/** Shortens `name` as far as needed for the result to be a valid design name. */
export function appendNameSuffix(name: string, suffix: string): string {
  const graphemeLimit = MAX_NAME_GRAPHEMES - countGraphemes(suffix);
  const stem = [...splitGraphemes(name)].slice(0, graphemeLimit).join('');
  return stem.trimEnd() + suffix;
}

/** Wraps around. Returns the first design when `currentId` is not in `designs`. */
export function findNextDesign(
  designs: readonly Design[],
  currentId: string,
): Design | undefined {
  const currentIndex = designs.findIndex(({ id }) => id === currentId);
  return designs[(currentIndex + 1) % designs.length];
}
