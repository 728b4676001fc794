import fc from 'fast-check';
import { KEYBOARD_SIZES } from './design';
import { fitKeyboard } from './keyboardLayout';
import { isKeyHeld, trackPointers } from './pointerTracker';

/** Key 0 spans 20..120 on both axes, key 1 starts at x = 120 and key 4 at y = 120. */
const LAYOUT = {
  columnCount: 4,
  rowCount: 4,
  keySize: 100,
  gridInset: 20,
  width: 440,
  height: 450,
};

/** Applies `[phase, id, x, y]` steps and returns the transitions as "press 3" or "release 3". */
function trackSteps(...steps) {
  let pointers = [];
  return steps.flatMap(([phase, id, x, y]) => {
    const update = trackPointers(LAYOUT, pointers, phase, [{ id, x, y }]);
    pointers = update.pointers;
    return update.transitions.map(
      ({ direction, keyIndex }) => `${direction} ${keyIndex}`,
    );
  });
}

test('a tap presses and releases the key under it', () => {
  expect(trackSteps(['down', 0, 170, 170], ['up', 0, 170, 170])).toEqual([
    'press 5',
    'release 5',
  ]);
});

test('a touch on the bezel presses the nearest key', () => {
  expect(trackSteps(['down', 0, 435, 445])).toEqual(['press 15']);
});

test('a slide releases the key that it leaves before it presses the next', () => {
  expect(trackSteps(['down', 0, 70, 70], ['move', 0, 170, 70])).toEqual([
    'press 0',
    'release 0',
    'press 1',
  ]);
});

test('a swipe that jumps a key between two events presses that key', () => {
  expect(trackSteps(['down', 0, 70, 70], ['move', 0, 270, 70])).toEqual([
    'press 0',
    'release 0',
    'press 1',
    'release 1',
    'press 2',
  ]);
});

test('a diagonal swipe skips the keys whose corners it touches', () => {
  expect(trackSteps(['down', 0, 70, 70], ['move', 0, 170, 173])).toEqual([
    'press 0',
    'release 0',
    'press 5',
  ]);
});

test('jitter on the edge between two keys does not repeat a press', () => {
  const jitter = [123, 117, 128, 115, 125].map(x => ['move', 0, x, 70]);

  expect(trackSteps(['down', 0, 118, 70], ...jitter)).toEqual(['press 0']);
});

test('jitter on the edge of the case does not repeat a press', () => {
  const jitter = [-3, 2, -6, 1].map(x => ['move', 0, x, 70]);

  expect(trackSteps(['down', 0, 2, 70], ...jitter)).toEqual(['press 0']);
});

test('leaving the case releases the key and returning presses it again', () => {
  expect(
    trackSteps(['down', 0, 70, 70], ['move', 0, -40, 70], ['move', 0, 70, 70]),
  ).toEqual(['press 0', 'release 0', 'press 0']);
});

test('one finger holds a key while another drags across two', () => {
  expect(
    trackSteps(
      ['down', 0, 70, 70],
      ['down', 1, 170, 270],
      ['move', 1, 270, 270],
      ['up', 1, 270, 270],
    ),
  ).toEqual(['press 0', 'press 9', 'release 9', 'press 10', 'release 10']);
});

test('a key stays down until the last of its pointers lifts', () => {
  const steps = [
    ['down', 0, 60, 70],
    ['down', 1, 80, 70],
    ['up', 0, 60, 70],
  ];

  expect(trackSteps(...steps)).toEqual(['press 0']);
  expect(trackSteps(...steps, ['up', 1, 80, 70])).toEqual([
    'press 0',
    'release 0',
  ]);
});

test('a swipe across a held key does not release it', () => {
  expect(
    trackSteps(['down', 0, 170, 70], ['down', 1, 70, 70], ['move', 1, 270, 70]),
  ).toEqual(['press 1', 'press 0', 'release 0', 'press 2']);
});

test('one event can carry a chord', () => {
  const { transitions } = trackPointers(LAYOUT, [], 'down', [
    { id: 0, x: 70, y: 70 },
    { id: 1, x: 170, y: 70 },
  ]);

  expect(transitions.map(({ keyIndex }) => keyIndex)).toEqual([0, 1]);
});

test('an untracked pointer is ignored', () => {
  expect(trackSteps(['move', 7, 70, 70], ['up', 7, 70, 70])).toEqual([]);
});

test('a reused id releases the key whose up event was lost', () => {
  expect(trackSteps(['down', 0, 70, 70], ['down', 0, 170, 70])).toEqual([
    'press 0',
    'release 0',
    'press 1',
  ]);
});

test('presses and releases pair up for any touches, and no key stays down', () => {
  const coordinate = fc.integer({ min: -80, max: 480 });
  const touchEvent = fc.record({
    phase: fc.constantFrom('down', 'move', 'move', 'up'),
    changedPointers: fc.array(
      fc.record({ id: fc.nat(4), x: coordinate, y: coordinate }),
      { minLength: 1, maxLength: 3 },
    ),
  });

  fc.assert(
    fc.property(
      fc.constantFrom(...KEYBOARD_SIZES),
      fc.array(touchEvent, { maxLength: 40, size: 'max' }),
      (size, touchEvents) => {
        const layout = fitKeyboard(size, { width: 400, height: 400 });
        const isDown = Array(size).fill(false);
        let pointers = [];

        function applyTouchEvent({ phase, changedPointers }) {
          const update = trackPointers(
            layout,
            pointers,
            phase,
            changedPointers,
          );
          pointers = update.pointers;
          update.transitions.forEach(({ direction, keyIndex }) => {
            expect(isDown[keyIndex]).toBe(direction === 'release');
            isDown[keyIndex] = direction === 'press';
          });
          expect(isDown).toEqual(
            isDown.map((_, keyIndex) => isKeyHeld(pointers, keyIndex)),
          );
        }

        touchEvents.forEach(applyTouchEvent);
        applyTouchEvent({ phase: 'up', changedPointers: pointers });

        expect(isDown).not.toContain(true);
      },
    ),
    { seed: 20270111, numRuns: 150 },
  );
});
