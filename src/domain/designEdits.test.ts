import { STARTER_DESIGN } from '../data/starterDesign';
import { designNameSchema, designSchema, KEYBOARD_SIZES } from './design';
import {
  appendNameSuffix,
  findNextDesign,
  parseHexColor,
  parseTextLegend,
  recolorKeys,
  resizeKeyboard,
  toggleEffect,
} from './designEdits';
import { EMPTY_LEGEND } from './legend';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const FOUR_KEYS = {
  ...STARTER_DESIGN,
  size: 4,
  capColors: ['#000001', '#000002', '#000003', '#000004'],
  legends: [...'ABCD'].map(value => ({ type: 'letter', value })),
};

describe('resizeKeyboard', () => {
  test.each(KEYBOARD_SIZES)(
    'gives a valid design from %i keys to every size',
    size => {
      const design = { ...FOUR_KEYS, ...resizeKeyboard(FOUR_KEYS, size) };

      for (const nextSize of KEYBOARD_SIZES) {
        const resizedDesign = {
          ...design,
          ...resizeKeyboard(design, nextSize),
        };
        expect(designSchema.parse(resizedDesign).size).toBe(nextSize);
      }
    },
  );

  test('keeps each legend in its row and column', () => {
    const { legends } = resizeKeyboard(FOUR_KEYS, 9);

    expect(legends.map(({ value }) => value || '_').join('')).toBe('AB_CD____');
  });

  test('gives an added key the colour of the nearest key', () => {
    const { capColors } = resizeKeyboard(FOUR_KEYS, 9);

    expect(capColors.map(color => color.at(-1)).join('')).toBe('122344344');
  });
});

test('recolorKeys changes only the given keys', () => {
  expect(recolorKeys(FOUR_KEYS, [1, 2], () => '#abcdef').capColors).toEqual([
    '#000001',
    '#ABCDEF',
    '#ABCDEF',
    '#000004',
  ]);
});

test('toggleEffect stacks layers in a fixed order', () => {
  const design = { ...FOUR_KEYS, effects: ['screenPulse'] };

  expect(toggleEffect(design, 'capGlow').effects).toEqual([
    'capGlow',
    'screenPulse',
  ]);
});

test('toggleEffect removes an active layer', () => {
  expect(
    toggleEffect({ ...FOUR_KEYS, effects: ['ring'] }, 'ring').effects,
  ).toEqual([]);
});

test.each([
  ['#ff8800', '#FF8800'],
  ['ff8800', '#FF8800'],
  ['F80', '#FF8800'],
  [' #f80 ', '#FF8800'],
  ['', null],
  ['#ff88', null],
  ['#ff880080', null],
  ['##f80', null],
  ['orange', null],
])('parseHexColor(%j) is %j', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

describe('parseTextLegend', () => {
  test.each([
    ['letter', '한', '한'],
    ['letter', 'e\u0301', 'é'],
    ['letter', FAMILY_EMOJI, FAMILY_EMOJI],
    ['word', '안녕하세요여러분', '안녕하세요여러분'],
    ['word', ' so calm ', 'so calm'],
  ])('accepts the %s %j', (type, text, value) => {
    expect(parseTextLegend(type, text)).toEqual({ type, value });
  });

  test.each([
    ['letter', 'ab'],
    ['word', 'keyboards'],
  ])('rejects the %s %j without truncating it', (type, text) => {
    expect(parseTextLegend(type, text)).toBeNull();
  });

  test('gives no legend for blank text', () => {
    expect(parseTextLegend('word', '  ')).toBe(EMPTY_LEGEND);
  });
});

test('appendNameSuffix shortens a long name by whole graphemes', () => {
  const name = appendNameSuffix(FAMILY_EMOJI.repeat(30), ' copy');

  expect(designNameSchema.parse(name)).toBe(`${FAMILY_EMOJI.repeat(25)} copy`);
});

test.each([
  ['a', 'b'],
  ['b', 'a'],
  ['unsaved', 'a'],
])('findNextDesign after %s is %s', (currentId, expectedId) => {
  expect(findNextDesign([{ id: 'a' }, { id: 'b' }], currentId).id).toBe(
    expectedId,
  );
});
