import { XMLValidator } from 'fast-xml-parser';
import { createMemoryStorage } from '../../dev/fakes/storage';
import {
  createAndroidWidgetModule,
  resetNativePlatform,
} from '../../testing/nativePlatform';
import { CATALOG, findCatalogDesign } from '../data/catalog';
import { getFirstUnlockedPick } from '../domain/dailyPicks';
import { KEYBOARD_SIZES } from '../domain/design';
import { createWidgetSnapshot } from '../domain/widgetSnapshot';
import { COLORS } from '../styles/colors';
import { createKeyboardSvg } from './keycapSvg';

const DATE = '2027-03-10';
const SNAPSHOT = createWidgetSnapshot(
  DATE,
  1284,
  findCatalogDesign('night_drive'),
);

function loadWidgets(date = DATE) {
  const native = createAndroidWidgetModule();
  const { runHeadlessTask } = resetNativePlatform('android', {
    AndroidWidget: native,
  });
  const storage = createMemoryStorage();
  const widgets = require('./androidWidgets').createAndroidWidgets(storage, {
    getDate: () => new Date(`${date}T10:00:00`),
  });
  require('react-native-android-widget').registerWidgetTaskHandler(
    widgets.handleTask,
  );
  return {
    native,
    storage,
    widgets,
    runTask: (widgetAction, widgetName) =>
      runHeadlessTask('RNWidgetBackgroundTask', {
        widgetAction,
        widgetName,
        width: 160,
        height: 220,
      }),
    /** The last `{ light, dark }` trees that the native module received. */
    getTrees: widgetName =>
      native.drawWidgetById.mock.calls.findLast(
        ([, name]) => name === widgetName,
      )[0],
  };
}

const listTextProps = ({ props, children }) =>
  props.text === undefined ? children.flatMap(listTextProps) : [props];
const listTexts = tree => listTextProps(tree).map(({ text }) => text);

test('the small widget shows the count and links to Refresh', async () => {
  const { widgets, getTrees } = loadWidgets();

  await widgets.publishSnapshot(SNAPSHOT);

  const { light } = getTrees('SmallWidget');
  expect(listTexts(light)).toEqual(['1,284', 'taps today', 'Refresh']);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'thocket://refresh' },
    accessibilityLabel: '1,284 taps today. Start a 30-second refresh.',
  });
});

test('the medium widget shows the count and links to the featured design', async () => {
  const { widgets, getTrees } = loadWidgets();

  await widgets.publishSnapshot(SNAPSHOT);

  const { light } = getTrees('MediumWidget');
  expect(listTexts(light)).toEqual([
    '1,284',
    'taps today',
    'Night Drive',
    'Tap to play',
  ]);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'thocket://board/night_drive' },
    accessibilityLabel: '1,284 taps today. Open Night Drive.',
  });
});

test.each(['light', 'dark'])(
  'the %s variant uses the text colour of its scheme',
  async scheme => {
    const { widgets, getTrees } = loadWidgets();

    await widgets.publishSnapshot(SNAPSHOT);

    const [counter] = listTextProps(getTrees('SmallWidget')[scheme]);
    expect(counter.color).toBe(COLORS[scheme].text);
  },
);

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
  '%s draws the stored snapshot',
  async widgetAction => {
    const { widgets, native, runTask, getTrees } = loadWidgets();
    await widgets.publishSnapshot(SNAPSHOT);
    native.drawWidgetById.mockClear();

    await runTask(widgetAction, 'SmallWidget');

    expect(listTexts(getTrees('SmallWidget').light)).toContain('1,284');
  },
);

test('an update after midnight shows 0', async () => {
  const { widgets, runTask, getTrees } = loadWidgets('2027-03-11');
  await widgets.publishSnapshot(SNAPSHOT);

  await runTask('WIDGET_UPDATE', 'SmallWidget');

  expect(listTexts(getTrees('SmallWidget').light)[0]).toBe('0');
});

test.each([
  ['missing', undefined],
  ['unreadable', '{"date":'],
])('a %s snapshot draws 0 and a daily pick', async (_, storedText) => {
  const { storage, runTask, getTrees } = loadWidgets();
  jest.spyOn(storage, 'getString').mockReturnValue(storedText);

  await runTask('WIDGET_ADDED', 'MediumWidget');

  expect(listTexts(getTrees('MediumWidget').light).slice(0, 3)).toEqual([
    '0',
    'taps today',
    getFirstUnlockedPick(CATALOG, DATE, 0).name,
  ]);
});

test('a native error rejects', async () => {
  const { widgets, native } = loadWidgets();
  native.getWidgetInfo.mockRejectedValue(new Error('no launcher'));

  await expect(widgets.publishSnapshot(SNAPSHOT)).rejects.toThrow(
    'no launcher',
  );
});

test.each(KEYBOARD_SIZES)(
  'a %i-key keyboard is well-formed SVG with one group per key',
  keyCount => {
    const design = CATALOG.find(({ size }) => size === keyCount);
    const { featuredDesign } = createWidgetSnapshot(DATE, 0, design);

    const svg = createKeyboardSvg(featuredDesign, '#DDE4EE');

    expect(XMLValidator.validate(svg)).toBe(true);
    expect(svg.match(/<g /g)).toHaveLength(keyCount);
  },
);
