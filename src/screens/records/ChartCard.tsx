import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { type DateKey, listDates, shiftDate } from '../../domain/calendar';
import {
  getTapsOnDate,
  sumTaps,
  type TapHistory,
} from '../../domain/statistics';
import { recordsStrings } from '../../localization/records';
import { spacing } from '../../styles/tokens';
import { BarChart } from './BarChart';
import { ChartAxis } from './ChartAxis';

const DAY_COUNTS = [7, 14, 30] as const;

interface ChartCardProps {
  history: TapHistory;
  today: DateKey;
}

export function ChartCard({ history, today }: ChartCardProps): ReactElement {
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const [touchedDate, setTouchedDate] = useState<DateKey | null>(null);
  const dates = listDates(shiftDate(today, 1 - dayCount), dayCount);
  const selectedDate = dates.find(date => date === touchedDate) ?? today;
  const totalTaps = sumTaps(history, dates);

  return (
    <Card>
      <SegmentedRow
        label={recordsStrings.chartRange}
        values={DAY_COUNTS}
        selectedValue={dayCount}
        formatValue={recordsStrings.formatDays}
        onChange={setDayCount}
        testID="records-range"
      />
      <View style={styles.readout}>
        <View>
          <AppText
            variant="caption"
            color="secondaryText"
            testID="records-selected-date"
          >
            {selectedDate === today
              ? recordsStrings.today
              : recordsStrings.formatLongDate(selectedDate)}
          </AppText>
          <AppText variant="heading" testID="records-selected-taps">
            {recordsStrings.formatTaps(getTapsOnDate(history, selectedDate))}
          </AppText>
        </View>
        {totalTaps > 0 && (
          <AppText variant="caption" color="secondaryText">
            {recordsStrings.formatAverage(Math.round(totalTaps / dayCount))}
          </AppText>
        )}
      </View>
      <View style={styles.chart}>
        <BarChart
          days={dates.map(date => ({
            date,
            taps: getTapsOnDate(history, date),
          }))}
          selectedDate={selectedDate}
          onSelect={setTouchedDate}
        />
        <ChartAxis dates={dates} />
        {totalTaps === 0 && (
          <View style={styles.emptyMessage}>
            <AppText
              variant="caption"
              color="secondaryText"
              isCentered
              testID="records-chart-empty"
            >
              {recordsStrings.chartEmpty}
            </AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { gap: spacing.sm },
  emptyMessage: {
    position: 'absolute',
    top: spacing.xxl,
    left: spacing.xl,
    right: spacing.xl,
    pointerEvents: 'none',
  },
});
