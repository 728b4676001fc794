import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { legendSchema } from './legend';
import { LEGEND_ICONS } from './legendIcons';

test.each(['A', '한', 'é', '👩‍👩‍👧‍👦', '🇰🇷'])('%s is one letter', value => {
  expect(legendSchema.parse({ type: 'letter', value }).value).toBe(value);
});

test('a decomposed letter is stored composed', () => {
  expect(legendSchema.parse({ type: 'letter', value: 'e\u0301' }).value).toBe(
    '\u00e9',
  );
});

test.each([
  ['letter', 'AB'],
  ['word', 'ninechars'],
  ['icon', 'not-an-icon'],
])('the %s legend "%s" is refused', (type, value) => {
  expect(legendSchema.safeParse({ type, value }).success).toBe(false);
});

test('every legend icon is in the icon font', () => {
  expect(LEGEND_ICONS.filter(name => !(name in glyphMap))).toEqual([]);
});

test('a pasted line break becomes a space', () => {
  expect(legendSchema.parse({ type: 'word', value: 'go\r\non\n' }).value).toBe(
    'go on',
  );
});
