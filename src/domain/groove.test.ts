import { parseGroove } from './groove';

function parseTracks(...tracks) {
  return parseGroove({ name: 'Test', bpm: 120, tracks }).steps;
}

test('each symbol becomes a hit of its dynamic on its step', () => {
  const steps = parseTracks('kick   Xxo. .... .... ....');

  expect(steps.slice(0, 4)).toEqual([
    [{ voice: 'kick', dynamic: 'accent' }],
    [{ voice: 'kick', dynamic: 'normal' }],
    [{ voice: 'kick', dynamic: 'ghost' }],
    [],
  ]);
});

test('tracks merge into 16 steps', () => {
  const steps = parseTracks(
    'hat    .... .... .... ...x',
    'snare  .... .... .... ...x',
  );

  expect(steps).toHaveLength(16);
  expect(steps[15].map(hit => hit.voice)).toEqual(['hat', 'snare']);
});

test.each([
  ['an unknown voice', 'gong   X... .... .... ....'],
  ['an unknown symbol', 'kick   X-.. .... .... ....'],
  ['a short beat', 'kick   X.. .... .... ....'],
  ['a fifth beat', 'kick   X... .... .... .... ....'],
])('%s is rejected', (_, track) => {
  expect(() => parseTracks(track)).toThrow(track);
});
