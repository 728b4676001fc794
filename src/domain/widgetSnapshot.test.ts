import {
  createWidgetSnapshot,
  getTapCountOn,
  widgetSnapshotSchema,
} from './widgetSnapshot';

const capColors = Array(20).fill('#2563EB');
const design = { id: 'harbor', name: 'Harbour', size: 20, capColors };
const snapshot = createWidgetSnapshot('2027-01-11', 1284, design);

test('a snapshot holds the grid of the featured design', () => {
  expect(snapshot.featuredDesign).toEqual({
    id: 'harbor',
    name: 'Harbour',
    columnCount: 4,
    rowCount: 5,
    capColors,
  });
});

test('a snapshot survives JSON serialization', () => {
  const decoded = JSON.parse(JSON.stringify(snapshot));

  expect(widgetSnapshotSchema.parse(decoded)).toEqual(snapshot);
});

test('the schema rejects a design id that would need escaping in a link', () => {
  const featuredDesign = { ...snapshot.featuredDesign, id: '../settings' };

  const result = widgetSnapshotSchema.safeParse({
    ...snapshot,
    featuredDesign,
  });

  expect(result.success).toBe(false);
});

test('the tap count applies on the date of the snapshot', () => {
  expect(getTapCountOn(snapshot, '2027-01-11')).toBe(1284);
});

test.each(['2027-01-10', '2027-01-12'])('the tap count is 0 on %s', date => {
  expect(getTapCountOn(snapshot, date)).toBe(0);
});
