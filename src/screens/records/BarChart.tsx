import { colord } from 'colord';
import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import type { DateKey } from '../../domain/calendar';
import type { DailyTaps } from '../../domain/records';
import { recordsStrings } from '../../localization/records';
import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';

/** The chart grows into any height that the screen has left. */
const MIN_CHART_HEIGHT = 140;
/** Keeps a day without taps visible. */
const MIN_BAR_HEIGHT = 4;

interface BarChartProps {
  days: DailyTaps[];
  /** Drawn as a line behind the bars, unless it is 0. */
  averageTaps: number;
  selectedDate: DateKey;
  onSelect: (date: DateKey) => void;
}

/** Thirty bars are too narrow to be targets, so the whole chart takes the touch and a drag moves the selection. */
export function BarChart({
  days,
  averageTaps,
  selectedDate,
  onSelect,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const maxTaps = Math.max(1, ...days.map(day => day.taps));

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    const day = days[Math.floor((nativeEvent.locationX / width) * days.length)];
    if (day) {
      onSelect(day.date);
    }
  }

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      testID="records-chart"
      style={styles.chart}
    >
      {averageTaps > 0 && (
        <View
          style={[
            styles.averageLine,
            { bottom: `${(averageTaps * 100) / maxTaps}%` },
          ]}
        />
      )}
      {days.map(({ date, taps }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${recordsStrings.formatLongDate(date)}: ${recordsStrings.formatTaps(taps)}`}
          testID={`records-bar-${date}`}
          style={styles.column}
        >
          <View style={{ flexGrow: 1 - taps / maxTaps }} />
          <View
            style={[
              styles.bar,
              date === selectedDate && styles.selectedBar,
              { flexGrow: taps / maxTaps },
            ]}
          />
        </View>
      ))}
      <View style={styles.touchTarget} collapsable={false} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { flexGrow: 1, minHeight: MIN_CHART_HEIGHT, flexDirection: 'row' },
  averageLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colord(colors.secondaryText).alpha(0.45).toRgbString(),
  },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: '72%',
    height: MIN_BAR_HEIGHT,
    borderRadius: radii.sm,
    backgroundColor: colord(colors.primary).alpha(0.32).toRgbString(),
  },
  selectedBar: { backgroundColor: colors.primary },
  // `locationX` is relative to the touched view; this overlay makes that view span the chart.
  touchTarget: { position: 'absolute', inset: 0 },
}));
