import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '../../components/controls/StatTile';
import { countStreakDays, sumSessionMinutes } from '../../domain/statistics';
import { useItems } from '../../hooks/useItems';
import { useRuntime } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sessionStrings } from '../../localization/session';
import { SECTION_ICONS } from '../../styles/sections';
import { spacing } from '../../styles/tokens';

export function SessionStats(): ReactElement {
  const sessions = useItems(useRuntime().sessions);
  const today = useToday();
  const { isLargeText } = useWindowLayout();
  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      <StatTile
        {...SECTION_ICONS.session}
        value={sessionStrings.formatMinutes(sumSessionMinutes(sessions))}
        label={sessionStrings.totalMinutes}
        testID="session-minutes-tile"
      />
      <StatTile
        icon="fire"
        accent="amber"
        value={sessionStrings.formatStreak(countStreakDays(sessions, today))}
        label={sessionStrings.streak}
        testID="session-streak-tile"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
