import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { createTestServices, TODAY } from '../../../testing/testServices';

const DAILY_TAPS = [
  { date: '2027-02-28', taps: 4000 },
  { date: '2027-03-07', taps: 300 },
  { date: '2027-03-08', taps: 20 },
  { date: TODAY, taps: 1 },
];

function openRecords(firstWeekday = 1) {
  const { services } = createTestServices({ dailyTaps: DAILY_TAPS });
  return renderApp(
    { ...services, region: { getFirstWeekday: () => firstWeekday } },
    'records',
  );
}

test.each([
  ['today', '1'],
  ['week', '21'],
  ['month', '321'],
  ['lifetime', '4,321'],
])('the %s total is %s', async (period, expectedText) => {
  await openRecords();

  expect(screen.getByTestId(`records-${period}-total`)).toHaveTextContent(
    expectedText,
  );
});

test('the week starts on Sunday in a Sunday-start region', async () => {
  await openRecords(0);

  expect(screen.getByTestId('records-week-total')).toHaveTextContent('321');
});

test.each([7, 14, 30])('the %d-day range has one bar a day', async dayCount => {
  await openRecords();

  await fireEvent.press(screen.getByTestId(`records-range-${dayCount}`));

  expect(screen.getAllByTestId(/^records-bar-/)).toHaveLength(dayCount);
});

test('a screen reader reads a bar’s date and taps', async () => {
  await openRecords();

  expect(
    screen.getByRole('img', { name: 'Sunday 7 March: 300 taps' }),
  ).toBeOnTheScreen();
});
