import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { formatCount, formatQuantity } from '../../localization/format';
import { rankingStrings } from '../../localization/ranking';
import type { CachedLeaderboard } from '../../stores/ranking/rankingRecords';
import { createThemedStyles, useColors } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { formatNextGoal, getScoreUnit } from './displayRows';

interface OwnRankCardProps {
  playerName: string;
  leaderboard: CachedLeaderboard | undefined;
  onRename: () => void;
}

/** The user's own rank, pinned below the list. */
export function OwnRankCard({
  playerName,
  leaderboard,
  onRename,
}: OwnRankCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ownRow = leaderboard?.ownRow;
  return (
    <View testID="ranking-own-card" style={styles.card}>
      <View accessible style={styles.summary}>
        <View style={styles.rank}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            color="primary"
            testID="ranking-own-rank"
          >
            {ownRow ? `#${formatCount(ownRow.rank)}` : rankingStrings.you}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText
            variant="label"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            color="onPrimary"
          >
            {playerName}
          </AppText>
          {leaderboard && (
            <AppText
              variant="caption"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              color="onPrimary"
            >
              {ownRow &&
                `${formatQuantity(ownRow.score, getScoreUnit(leaderboard.id))} · `}
              {formatNextGoal(leaderboard)}
            </AppText>
          )}
        </View>
      </View>
      <Touchable
        label={rankingStrings.rename}
        onPress={onRename}
        testID="ranking-rename-button"
        style={styles.button}
      >
        <Icon name="pencil-outline" color={colors.onPrimary} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rank: {
    minWidth: 48,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.onPrimary,
  },
  text: { flex: 1 },
  button: { alignItems: 'center', justifyContent: 'center' },
}));
