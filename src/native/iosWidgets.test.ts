import { requireNativeModule } from 'expo';
import { publishIosWidgetSnapshot } from './iosWidgets';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const snapshot = {
  date: '2027-01-11',
  tapCount: 12,
  featuredDesign: {
    id: 'big_escape',
    name: 'Big "Escape" ⌨',
    columnCount: 1,
    rowCount: 1,
    capColors: ['#2563EB'],
  },
};
const publishSnapshot = jest.fn();

beforeEach(() => {
  publishSnapshot.mockReset();
  requireNativeModule.mockReturnValue({ publishSnapshot });
});

test('the snapshot reaches the native module as JSON', async () => {
  await publishIosWidgetSnapshot(snapshot);

  expect(JSON.parse(publishSnapshot.mock.lastCall[0])).toEqual(snapshot);
});

test('a native error rejects', async () => {
  const nativeError = new Error('App Group unavailable');
  publishSnapshot.mockRejectedValue(nativeError);

  await expect(publishIosWidgetSnapshot(snapshot)).rejects.toBe(nativeError);
});
