import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import type { DateKey } from '../../domain/calendar';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { recordsStrings } from '../../localization/records';

const MAX_WEEKDAY_LABEL_COUNT = 7;

interface ChartAxisProps {
  dates: DateKey[];
}

/** Labels every weekday of a week, or the first and last dates of a longer range. */
export function ChartAxis({ dates }: ChartAxisProps): ReactElement {
  const isWeek = dates.length <= MAX_WEEKDAY_LABEL_COUNT;
  const formatWeekday = useWindowLayout().isLargeText
    ? recordsStrings.formatWeekdayInitial
    : recordsStrings.formatWeekday;
  const labels = isWeek
    ? dates.map(formatWeekday)
    : [...dates.slice(0, 1), ...dates.slice(-1)].map(
        recordsStrings.formatShortDate,
      );
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          isCentered
          style={isWeek && styles.weekday}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
});
