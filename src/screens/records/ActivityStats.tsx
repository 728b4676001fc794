import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '../../components/controls/StatTile';
import { GAME_GRIDS } from '../../domain/records';
import {
  countStreakDays,
  getBestScore,
  sumSessionMinutes,
} from '../../domain/statistics';
import { useItems } from '../../hooks/useItems';
import { useRuntime } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { recordsStrings } from '../../localization/records';
import { spacing } from '../../styles/tokens';

const GRID_ICONS = {
  2: { icon: 'view-grid', accent: 'violet' },
  3: { icon: 'apps', accent: 'pink' },
} as const;

export function ActivityStats(): ReactElement {
  const runtime = useRuntime();
  const sessions = useItems(runtime.sessions);
  const scores = useItems(runtime.gameScores);
  const today = useToday();
  const rowStyle = useWindowLayout().isLargeText ? styles.stack : styles.row;
  return (
    <>
      <View style={rowStyle}>
        <StatTile
          icon="headphones"
          accent="green"
          label={recordsStrings.listened}
          value={recordsStrings.formatMinutes(sumSessionMinutes(sessions))}
          testID="records-minutes-tile"
        />
        <StatTile
          icon="fire"
          accent="amber"
          label={recordsStrings.streak}
          value={recordsStrings.formatDays(countStreakDays(sessions, today))}
          testID="records-streak-tile"
        />
      </View>
      <View style={rowStyle}>
        {GAME_GRIDS.map(grid => (
          <StatTile
            key={grid}
            {...GRID_ICONS[grid]}
            label={recordsStrings.formatBest(grid)}
            value={String(getBestScore(scores, grid) ?? recordsStrings.noScore)}
            testID={`records-best-${grid}-tile`}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
});
