import {
  changeScope,
  INITIAL_SELECTION,
  listSelectedKeys,
  selectKey,
} from './keySelection';

test('every key is selected at first', () => {
  expect(listSelectedKeys(INITIAL_SELECTION, 4)).toEqual([0, 1, 2, 3]);
});

test('selecting a key narrows all keys to that key', () => {
  expect(listSelectedKeys(selectKey(INITIAL_SELECTION, 2), 4)).toEqual([2]);
});

test('in the scope several, each selection toggles a key', () => {
  const selection = [1, 2, 3, 2].reduce(
    selectKey,
    changeScope(INITIAL_SELECTION, 'several'),
  );

  expect(listSelectedKeys(selection, 4)).toEqual([1, 3]);
});

test('a key that a smaller size removed falls back to the first key', () => {
  expect(listSelectedKeys(selectKey(INITIAL_SELECTION, 20), 4)).toEqual([0]);
});
