import { fitLegend } from './legendFit';

test('a short word takes the maximum font size', () => {
  expect(fitLegend('esc', 60, 19)).toEqual({ lines: ['esc'], fontSize: 19 });
});

test('an ordinary eight-letter word stays on one line', () => {
  expect(fitLegend('keyboard', 60, 19).lines).toEqual(['keyboard']);
});

test.each([
  ['WWWWWWWW', ['WWWW', 'WWWW']],
  ['가나다라마바사아', ['가나다라', '마바사아']],
  ['👩‍👩‍👧'.repeat(8), ['👩‍👩‍👧'.repeat(4), '👩‍👩‍👧'.repeat(4)]],
])('%s is set on two lines of four full-width characters', (text, lines) => {
  const fit = fitLegend(text, 60, 19);

  expect(fit.lines).toEqual(lines);
  expect(fit.fontSize * 4).toBeLessThanOrEqual(60);
});

test('an accent does not change the width of its letter', () => {
  expect(fitLegend('éééééé', 60, 19).fontSize).toBe(
    fitLegend('eeeeee', 60, 19).fontSize,
  );
});
