import { GROOVES } from '../data/grooves';
import { parseGroove } from './groove';
import {
  createAutoMix,
  generatePlaylistEvents,
  getPlaylistPosition,
  rotatePlaylist,
} from './groovePlaylist';
import { createSeededRandom, shuffleItems } from './random';

/** A bar lasts 4 s, and 32 bars 128 s. */
const SLOW = parseGroove({
  name: 'Slow',
  bpm: 60,
  tracks: ['kick X... x... o... ....'],
});
/** A bar lasts 2 s, and 32 bars 64 s. */
const FAST = parseGroove({
  name: 'Fast',
  bpm: 120,
  tracks: ['hat x... .... .... ...x'],
});

function listEvents(playlist, toSeconds) {
  const events = [];
  for (const event of generatePlaylistEvents(playlist)) {
    if (event.timeSeconds >= toSeconds) {
      break;
    }
    events.push(event);
  }
  return events;
}

function listPresses(playlist, toSeconds) {
  return listEvents(playlist, toSeconds).filter(
    event => event.direction === 'press',
  );
}

function sumTempoChanges(playlist) {
  return playlist
    .slice(1)
    .reduce(
      (sum, { bpm }, index) => sum + Math.abs(bpm - playlist[index].bpm),
      0,
    );
}

test.each([
  [0, SLOW, 0, 0],
  [4.3, SLOW, 1, 1],
  [127.99, SLOW, 31, 15],
  [128, FAST, 0, 0],
  [191.99, FAST, 31, 15],
  [192, SLOW, 0, 0],
])('the position at %d s', (playedSeconds, groove, barIndex, stepIndex) => {
  expect(getPlaylistPosition([SLOW, FAST], playedSeconds)).toEqual({
    groove,
    barIndex,
    stepIndex,
  });
});

test('the groove and the tempo change on the bar line after 32 bars', () => {
  const presses = listPresses([SLOW, FAST], 130).slice(-3);

  expect(presses).toMatchObject([
    { timeSeconds: 126, keyIndex: 7 },
    { timeSeconds: 128, keyIndex: 0 },
    { timeSeconds: 129.875, keyIndex: 0 },
  ]);
});

test('a single groove continues past 32 bars without a gap', () => {
  const presses = listPresses([FAST], 65).slice(-2);

  expect(presses.map(press => press.timeSeconds)).toEqual([63.875, 64]);
});

test('an accent is louder than a normal hit, and that louder than a ghost note', () => {
  const [accent, normal, ghost] = listPresses([SLOW], 4);

  expect(accent.gain).toBeGreaterThan(normal.gain);
  expect(normal.gain).toBeGreaterThan(ghost.gain);
});

test('a key is released silently half a step after its press', () => {
  expect(listEvents([SLOW], 1)[1]).toMatchObject({
    timeSeconds: 0.125,
    keyIndex: 7,
    direction: 'release',
    gain: 0,
  });
});

test('events are in time order across groove changes', () => {
  const times = listEvents(GROOVES, 300).map(event => event.timeSeconds);

  expect(times).toEqual([...times].sort((left, right) => left - right));
});

test('auto mix plays every groove once before repeating', () => {
  const playlist = createAutoMix(createSeededRandom(1), GROOVES);

  expect(playlist).toHaveLength(73);
  expect(new Set(playlist).size).toBe(73);
});

test('auto mix differs between runs', () => {
  const random = createSeededRandom(1);

  expect(createAutoMix(random, GROOVES)).not.toEqual(
    createAutoMix(random, GROOVES),
  );
});

test.each([1, 2, 3])(
  'auto mix changes tempo less than a shuffle (seed %d)',
  seed => {
    const random = createSeededRandom(seed);

    expect(sumTempoChanges(createAutoMix(random, GROOVES))).toBeLessThan(
      0.75 * sumTempoChanges(shuffleItems(random, GROOVES)),
    );
  },
);

test('rotating starts at the next groove and keeps the cycle', () => {
  const [first, second, third] = GROOVES;

  expect(rotatePlaylist([first, second, third], second)).toEqual([
    third,
    first,
    second,
  ]);
});
