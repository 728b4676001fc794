import { CATALOG } from '../data/catalog';
import { listDates } from './calendar';
import { getDailyPicks } from './dailyPicks';

const listPickIds = (date, catalog = CATALOG) =>
  getDailyPicks(catalog, date).map(design => design.id);
const YEAR_DATES = listDates('2027-01-01', 365);

test('a day has six different picks', () => {
  expect(new Set(listPickIds('2027-03-10')).size).toBe(6);
});

test('the picks do not depend on the order of the catalog', () => {
  expect(listPickIds('2027-03-10', [...CATALOG].reverse())).toEqual(
    listPickIds('2027-03-10'),
  );
});

test('every day of a year has its own picks', () => {
  expect(new Set(YEAR_DATES.map(date => listPickIds(date).join())).size).toBe(
    365,
  );
});

test('a year of picks covers the whole catalog', () => {
  expect(new Set(YEAR_DATES.flatMap(date => listPickIds(date))).size).toBe(
    CATALOG.length,
  );
});

test('free picks come before locked picks', () => {
  const thresholds = getDailyPicks(CATALOG, '2027-03-10').map(
    design => design.unlockTaps,
  );

  expect(thresholds).toEqual(
    [...thresholds].sort((left, right) => left - right),
  );
});
