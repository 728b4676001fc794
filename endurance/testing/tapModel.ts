import { toDateKey } from '../../src/domain/calendar';
import { readStoredData } from '../../testing/storedData';
import type { Device } from './device';

/** The only date with taps in the file that the walk imports. */
export const IMPORTED_DATE = '2020-01-01';

/** Counts the taps that the walk makes, independently of the app's counter. */
export function createTapModel({ services }: Device) {
  const expectedTapsByDate = new Map<string, number>();

  // "Delete all" is the only caller of deleteCachedFiles.
  jest
    .spyOn(services.files, 'deleteCachedFiles')
    .mockImplementation(async () => expectedTapsByDate.clear());

  return {
    addTap() {
      const date = toDateKey(services.clock.getDate());
      expectedTapsByDate.set(date, (expectedTapsByDate.get(date) ?? 0) + 1);
    },
    expectStoredTaps() {
      const storedDays = readStoredData(services.storage).dailyTaps.filter(
        ({ date }) => date !== IMPORTED_DATE,
      );
      expect(new Map(storedDays.map(day => [day.date, day.taps]))).toEqual(
        expectedTapsByDate,
      );
    },
  };
}
