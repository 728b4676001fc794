import {
  KEYBOARD_SIZES,
  LED_COLORS,
  LED_MODES,
  type Design,
  type Led,
  type LedColor,
  type LedMode,
} from '../../domain/design';
import { EMPTY_LEGEND, type Legend } from '../../domain/legend';
import { LEGEND_ICONS } from '../../domain/legendIcons';
import type { SceneId } from '../scenes';

type RequiredField =
  'id' | 'name' | 'switchBankId' | 'heightMm' | 'material' | 'caseType';
type OptionalField = 'effects' | 'burst' | 'vibration' | 'unlockTaps';

/** The authoring form of a catalog design. Its size is the number of keys in `colorRows`. */
export interface DesignDefinition
  extends Pick<Design, RequiredField>, Partial<Pick<Design, OptionalField>> {
  sceneId: SceneId;
  /** Hex colours by one-character key. */
  palette: Record<string, string>;
  /** One string per row, with one `palette` key per cap. */
  colorRows: string[];
  /** One string per row of space-separated tokens: `:icon-name`, `_` for no legend, or text. */
  legendRows: string[];
  /** The backlight is off when omitted. */
  led?: { mode: LedMode; color: LedColor; brightness: number };
}

const CATALOG_TIMESTAMP = '2027-01-01T00:00:00.000Z';
const DEFAULT_VIBRATION = 70;
const LED_OFF: Led = { on: false, mode: 0, color: 0, brightness: 70 };

function parseLegend(token: string): Legend {
  if (token === '_') {
    return EMPTY_LEGEND;
  }
  if (!token.startsWith(':')) {
    return { type: token.length === 1 ? 'letter' : 'word', value: token };
  }
  const icon = LEGEND_ICONS.find(name => name === token.slice(1));
  if (icon === undefined) {
    throw new RangeError(`legendRows: "${token}" is not in LEGEND_ICONS`);
  }
  return { type: 'icon', value: icon };
}

/** Expands the authoring form. Throws on an unknown palette key, icon or size. */
export function defineDesign({
  palette,
  colorRows,
  legendRows,
  led,
  ...fields
}: DesignDefinition): Design {
  const capColors = [...colorRows.join('')].map(paletteKey => {
    const color = palette[paletteKey];
    if (color === undefined) {
      throw new RangeError(`${fields.id}: "${paletteKey}" is not in palette`);
    }
    return color;
  });
  const size = KEYBOARD_SIZES.find(keyCount => keyCount === capColors.length);
  if (size === undefined) {
    throw new RangeError(
      `${fields.id}: ${capColors.length} is not in KEYBOARD_SIZES`,
    );
  }
  return {
    effects: [],
    burst: null,
    vibration: DEFAULT_VIBRATION,
    unlockTaps: 0,
    ...fields,
    isCatalog: true,
    size,
    capColors,
    legends: legendRows.flatMap(row => row.split(' ')).map(parseLegend),
    scenePhotoUri: null,
    led: led
      ? {
          on: true,
          mode: LED_MODES.indexOf(led.mode),
          color: LED_COLORS.indexOf(led.color),
          brightness: led.brightness,
        }
      : LED_OFF,
    createdAt: CATALOG_TIMESTAMP,
    updatedAt: CATALOG_TIMESTAMP,
  };
}
