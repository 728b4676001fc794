import { getPaletteColor } from './palette';

function listColors(pattern, size) {
  const palette = { pattern, colors: ['a', 'b', 'c'] };
  return Array.from({ length: size }, (_, keyIndex) =>
    getPaletteColor(palette, size, keyIndex),
  ).join('');
}

test.each([
  ['accents', 'caaaaabbc'],
  ['diagonal', 'abbbbcbcc'],
  ['rows', 'aaabbbccc'],
  ['checker', 'abcbcacab'],
])('the %s pattern colours nine keys as %s', (pattern, expected) => {
  expect(listColors(pattern, 9)).toBe(expected);
});

test.each(['diagonal', 'rows'])(
  'the %s gradient gives a single key its first colour',
  pattern => {
    expect(listColors(pattern, 1)).toBe('a');
  },
);
