import fc from 'fast-check';
import {
  closeGroup,
  createHistory,
  MAX_UNDO_STEPS,
  recordEdit,
  redoEdit,
  undoEdit,
} from './editHistory';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

function recordValues(values, groupKey = null, history = createHistory(0)) {
  return values.reduce(
    (current, value) => recordEdit(current, value, groupKey),
    history,
  );
}

test('any sequence of edits, undos and redos matches a list with a cursor', () => {
  const command = fc.oneof(
    { arbitrary: fc.integer({ min: 0, max: 9 }), weight: 4 },
    { arbitrary: fc.constantFrom('undo', 'redo'), weight: 2 },
  );
  fc.assert(
    fc.property(
      fc.array(command, { maxLength: 300, size: 'max' }),
      commands => {
        let history = createHistory(0);
        let values = [0];
        let cursor = 0;
        for (const value of commands) {
          if (value === 'undo') {
            history = undoEdit(history);
            cursor = Math.max(cursor - 1, 0);
          } else if (value === 'redo') {
            history = redoEdit(history);
            cursor = Math.min(cursor + 1, values.length - 1);
          } else {
            history = recordEdit(history, value);
            if (value !== values[cursor]) {
              values = [...values.slice(0, cursor + 1), value].slice(-51);
              cursor = values.length - 1;
            }
          }
        }
        expect(history.past).toEqual(values.slice(0, cursor));
        expect(history.present).toBe(values[cursor]);
        expect(history.future).toEqual(values.slice(cursor + 1));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('undo goes back 50 steps and no further', () => {
  let history = recordValues(
    Array.from({ length: 60 }, (_, index) => index + 1),
  );

  for (let stepCount = 0; stepCount < 60; stepCount++) {
    history = undoEdit(history);
  }

  expect(history.present).toBe(10);
  expect(history.future).toHaveLength(MAX_UNDO_STEPS);
});

test('edits with one group key are one step', () => {
  expect(recordValues([1, 2, 3], 'slider')).toMatchObject({
    past: [0],
    present: 3,
  });
});

test('closing a group starts a new step for the same key', () => {
  const history = closeGroup(recordValues([1, 2], 'slider'));

  expect(recordValues([3, 4], 'slider', history).past).toEqual([0, 2]);
});

test('a group that returns to its first value leaves no step', () => {
  expect(recordValues([1, 2, 0], 'slider').past).toEqual([]);
});

test('an edit that changes nothing keeps the redo steps', () => {
  const history = undoEdit(recordValues([1]));

  expect(recordEdit(history, 0).future).toEqual([1]);
});
