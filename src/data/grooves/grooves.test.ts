import { DRUM_VOICES } from '../../domain/drumKit';
import { GROOVES } from '.';

function listCells({ steps }) {
  return steps.flatMap((hits, stepIndex) =>
    hits.map(({ voice }) => `${voice}:${stepIndex}`),
  );
}

/** Merges the voices of each keyboard row, so that swapping similar sounds changes nothing. */
function listRowCells({ steps }) {
  return steps.flatMap((hits, stepIndex) =>
    hits.map(
      ({ voice }) =>
        `${Math.floor(DRUM_VOICES.indexOf(voice) / 3)}:${stepIndex}`,
    ),
  );
}

function countDifferences(leftCells, rightCells) {
  return [...new Set([...leftCells, ...rightCells])].filter(
    cell => leftCells.includes(cell) !== rightCells.includes(cell),
  ).length;
}

function listSimilarPairs(listGrooveCells, minDifferenceCount) {
  const cells = GROOVES.map(listGrooveCells);
  return GROOVES.flatMap((left, leftIndex) =>
    GROOVES.slice(0, leftIndex)
      .filter(
        (_, rightIndex) =>
          countDifferences(cells[leftIndex], cells[rightIndex]) <
          minDifferenceCount,
      )
      .map(right => [left.name, right.name]),
  );
}

function listNames(isMatch) {
  return GROOVES.filter(isMatch).map(groove => groove.name);
}

test('there are 73 grooves with different names', () => {
  expect(GROOVES).toHaveLength(73);
  expect(new Set(GROOVES.map(groove => groove.name)).size).toBe(73);
});

test('tempos span 60 to 180 BPM', () => {
  const tempos = GROOVES.map(groove => groove.bpm);
  expect([Math.min(...tempos), Math.max(...tempos)]).toEqual([60, 180]);
});

test('any two grooves differ in at least six hits, ignoring dynamics', () => {
  expect(listSimilarPairs(listCells, 6)).toEqual([]);
});

test('no groove is another one on similar voices', () => {
  expect(listSimilarPairs(listRowCells, 4)).toEqual([]);
});

test('every groove has at least three voices', () => {
  const countVoices = ({ steps }) =>
    new Set(steps.flat().map(hit => hit.voice)).size;
  expect(listNames(groove => countVoices(groove) < 3)).toEqual([]);
});

test('every groove has both accents and softer hits', () => {
  const countAccentLevels = ({ steps }) =>
    new Set(steps.flat().map(hit => hit.dynamic === 'accent')).size;
  expect(listNames(groove => countAccentLevels(groove) < 2)).toEqual([]);
});

test('no groove hits a voice twice on one step', () => {
  const hasRepeatedCell = groove =>
    new Set(listCells(groove)).size < listCells(groove).length;
  expect(listNames(hasRepeatedCell)).toEqual([]);
});

test.each([
  ['Son Clave', 'rim', [0, 3, 6, 10, 12]],
  ['Guaguancó', 'rim', [0, 3, 7, 10, 12]],
  ['Mambo', 'rim', [2, 4, 8, 11, 14]],
  ['Bossa Nova', 'rim', [0, 3, 6, 10, 13]],
  ['Gahu', 'bell', [0, 3, 6, 10, 14]],
  ['Reggaeton', 'snare', [3, 6, 11, 14]],
  ['Jersey Club', 'kick', [0, 4, 8, 11, 14]],
  ['Baladi', 'kick', [0, 2, 8]],
  ['Saidi', 'kick', [0, 6, 8]],
])('%s has its defining figure on the %s', (name, voice, expectedSteps) => {
  const { steps } = GROOVES.find(groove => groove.name === name);
  const stepIndexes = [...steps.keys()].filter(stepIndex =>
    steps[stepIndex].some(hit => hit.voice === voice),
  );
  expect(stepIndexes).toEqual(expectedSteps);
});
