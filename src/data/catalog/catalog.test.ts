import {
  BURSTS,
  CASE_TYPES,
  designSchema,
  EFFECTS,
  KEYBOARD_SIZES,
  LED_COLORS,
  LED_MODES,
  MATERIALS,
  UNLOCK_THRESHOLDS,
} from '../../domain/design';
import { BANK_IDS } from '../../domain/soundBank';
import { SCENES } from '../scenes';
import { CATALOG, findCatalogDesign } from '.';

const freeDesigns = CATALOG.filter(design => design.unlockTaps === 0);

function collectValues(designs, selectValue) {
  return new Set(designs.flatMap(selectValue));
}

describe('CATALOG', () => {
  it('has at least 64 designs', () => {
    expect(CATALOG.length).toBeGreaterThanOrEqual(64);
  });

  it('offers at least half of its designs for free', () => {
    expect(freeDesigns.length * 2).toBeGreaterThanOrEqual(CATALOG.length);
  });

  it('satisfies the design schema without normalisation', () => {
    expect(CATALOG.map(design => designSchema.parse(design))).toEqual(CATALOG);
  });

  it.each([
    ['id', design => design.id],
    ['name', design => design.name],
    ['set of cap colours', design => design.capColors.join()],
  ])('gives each design its own %s', (_, selectValue) => {
    expect(collectValues(CATALOG, selectValue).size).toBe(CATALOG.length);
  });

  it.each([
    ['size', KEYBOARD_SIZES, design => design.size],
    ['material', MATERIALS, design => design.material],
    ['case', CASE_TYPES, design => design.caseType],
  ])('has a free design of every %s', (_, expected, selectValue) => {
    expect(collectValues(freeDesigns, selectValue)).toEqual(new Set(expected));
  });

  it.each([
    ['sound bank', BANK_IDS, design => design.switchBankId],
    ['unlock threshold', UNLOCK_THRESHOLDS, design => design.unlockTaps],
    ['scene', SCENES.map(scene => scene.id), design => design.sceneId],
    ['effect', EFFECTS, design => design.effects],
    ['burst', BURSTS, design => design.burst ?? []],
    ['LED mode', [...LED_MODES.keys()], ({ led }) => (led.on ? led.mode : [])],
    [
      'LED colour',
      [...LED_COLORS.keys()],
      ({ led }) => (led.on ? led.color : []),
    ],
  ])('uses every %s', (_, expected, selectValue) => {
    expect(collectValues(CATALOG, selectValue)).toEqual(new Set(expected));
  });
});

describe('findCatalogDesign', () => {
  it.each([
    ['night_drive', 16],
    ['big_escape', 1],
  ])('returns the free design %s with %i keys', (id, size) => {
    expect(findCatalogDesign(id)).toMatchObject({ id, size, unlockTaps: 0 });
  });

  it.each(['missing', 'constructor', ''])('returns undefined for "%s"', id => {
    expect(findCatalogDesign(id)).toBeUndefined();
  });
});
