import type { ReactElement } from 'react';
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
import { formatCount } from '../../localization/format';
import { recordsStrings } from '../../localization/records';
import { spacing } from '../../styles/tokens';
import { BarChart } from './BarChart';
import { ChartAxis } from './ChartAxis';

const DAY_COUNTS = [7, 14, 30] as const;

interface ChartSelection {
  dayCount: number;
  /** Null, or a date outside the range, selects today. */
  touchedDate: DateKey | null;
}

export const DEFAULT_CHART_SELECTION: ChartSelection = {
  dayCount: DAY_COUNTS[0],
  touchedDate: null,
};

interface ChartCardProps {
  history: TapHistory;
  today: DateKey;
  selection: ChartSelection;
  onChange: (selection: ChartSelection) => void;
}

export function ChartCard({
  history,
  today,
  selection,
  onChange,
}: ChartCardProps): ReactElement {
  const { dayCount, touchedDate } = selection;
  const dates = listDates(shiftDate(today, 1 - dayCount), dayCount);
  const selectedDate = dates.find(date => date === touchedDate) ?? today;
  const totalTaps = sumTaps(history, dates);
  const averageTaps = Math.round(totalTaps / dayCount);

  return (
    <Card style={styles.card}>
      <SegmentedRow
        label={recordsStrings.chartRange}
        values={DAY_COUNTS}
        selectedValue={dayCount}
        formatValue={recordsStrings.formatDays}
        onChange={count => onChange({ ...selection, dayCount: count })}
        testID="records-range"
      />
      <View style={styles.summary}>
        <View style={styles.selectedDay}>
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
        <View style={styles.average}>
          <AppText variant="caption" color="secondaryText">
            {recordsStrings.dailyAverage}
          </AppText>
          <AppText
            variant="heading"
            color="secondaryText"
            testID="records-average-taps"
          >
            {formatCount(averageTaps)}
          </AppText>
        </View>
      </View>
      <View style={styles.chart}>
        <BarChart
          days={dates.map(date => ({
            date,
            taps: getTapsOnDate(history, date),
          }))}
          averageTaps={averageTaps}
          selectedDate={selectedDate}
          onSelect={date => onChange({ ...selection, touchedDate: date })}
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
  card: { flexGrow: 1 },
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  selectedDay: { flex: 1 },
  average: { maxWidth: '45%', alignItems: 'flex-end' },
  chart: { flexGrow: 1, gap: spacing.sm },
  emptyMessage: {
    position: 'absolute',
    top: 0,
    bottom: spacing.xxl,
    justifyContent: 'center',
    left: spacing.xl,
    right: spacing.xl,
    pointerEvents: 'none',
  },
});
