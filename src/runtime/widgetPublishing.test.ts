import { launchRuntime } from '../../testing/testRuntime';
import { createTestServices, TODAY } from '../../testing/testServices';
import { CATALOG, findCatalogDesign } from '../data/catalog';
import { deleteAllData } from './deleteAllData';
import { PUBLISH_DEBOUNCE_MS } from './widgetPublishing';

const LOCKED_DESIGN = CATALOG.find(design => design.unlockTaps > 0);

let runtime, services, switches;

/** Covers the tap flush, the date poll and the debounce. */
const waitForPublish = () =>
  jest.advanceTimersByTimeAsync(2 * PUBLISH_DEBOUNCE_MS);
const getSnapshot = () => services.widgets.snapshots.at(-1);

async function addFavoriteCopy() {
  const design = runtime.library.saveDesign(findCatalogDesign('big_escape'));
  runtime.library.toggleFavorite(design.id);
  await waitForPublish();
  return design;
}

beforeEach(async () => {
  ({ services, switches } = createTestServices({
    dailyTaps: [{ date: TODAY, taps: 10 }],
  }));
  runtime = launchRuntime(services);
  await waitForPublish();
});

test('launch publishes the count and a daily pick', () => {
  expect(services.widgets.snapshots).toMatchObject([
    {
      date: TODAY,
      tapCount: 10,
      featuredDesign: { id: runtime.library.getFeaturedPick().id },
    },
  ]);
});

test('a minute of tapping publishes once, after the last tap', async () => {
  for (let tapIndex = 0; tapIndex < 200; tapIndex++) {
    runtime.tapCounter.addTap();
    jest.advanceTimersByTime(300);
  }
  await waitForPublish();

  expect(services.widgets.snapshots.map(({ tapCount }) => tapCount)).toEqual([
    10, 210,
  ]);
});

test('leaving the foreground publishes at once', () => {
  runtime.tapCounter.addTap();

  switches.setState({ appState: 'background' });

  expect(getSnapshot().tapCount).toBe(11);
});

test('an unchanged snapshot is not published again', () => {
  switches.setState({ appState: 'background' });

  expect(services.widgets.snapshots).toHaveLength(1);
});

test('a new favourite becomes the featured design', async () => {
  const design = await addFavoriteCopy();

  expect(getSnapshot().featuredDesign.id).toBe(design.id);
});

test('a locked favourite is not featured', async () => {
  runtime.library.toggleFavorite(LOCKED_DESIGN.id);
  await waitForPublish();

  expect(getSnapshot().featuredDesign.id).not.toBe(LOCKED_DESIGN.id);
});

test('editing the featured design publishes the edit', async () => {
  const design = await addFavoriteCopy();

  runtime.library.saveDesign({ ...design, capColors: ['#112233'] });
  await waitForPublish();

  expect(getSnapshot().featuredDesign.capColors).toEqual(['#112233']);
});

test('deleting the featured design returns to a daily pick', async () => {
  const design = await addFavoriteCopy();

  runtime.library.deleteDesign(design.id);
  await waitForPublish();

  expect(getSnapshot().featuredDesign.id).toBe(
    runtime.library.getFeaturedPick().id,
  );
});

test('a bulk write, as an import makes, publishes its records', async () => {
  runtime.database.writeAll([
    runtime.dailyTaps.toEntry({ date: TODAY, taps: 500 }),
  ]);
  await waitForPublish();

  expect(getSnapshot().tapCount).toBe(500);
});

test('delete all publishes 0 and a daily pick', async () => {
  await addFavoriteCopy();

  await deleteAllData(runtime);
  await waitForPublish();

  expect(getSnapshot()).toMatchObject({
    tapCount: 0,
    featuredDesign: { id: runtime.library.getFeaturedPick().id },
  });
});

test('midnight publishes 0 for the new date', async () => {
  services.clock.setDate(new Date('2027-03-11T00:00:00'));
  await waitForPublish();

  expect(getSnapshot()).toMatchObject({ date: '2027-03-11', tapCount: 0 });
});

test('a failed publish is retried at the next trigger', async () => {
  jest
    .spyOn(services.widgets, 'publishSnapshot')
    .mockRejectedValueOnce(new Error('App Group unavailable'));
  runtime.tapCounter.addTap();
  await waitForPublish();

  switches.setState({ appState: 'background' });

  expect(getSnapshot().tapCount).toBe(11);
});
