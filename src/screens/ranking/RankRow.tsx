import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatCount } from '../../localization/format';
import { rankingStrings } from '../../localization/ranking';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { type DisplayRow, formatRowLabel } from './displayRows';
import { PlayerAvatar } from './PlayerAvatar';

interface RankRowProps {
  row: DisplayRow;
}

export function RankRow({ row }: RankRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useWindowLayout();
  const { rank, name, score, isOwn } = row;
  return (
    <View
      accessible
      role="group"
      aria-label={formatRowLabel(row)}
      testID={isOwn ? 'ranking-own-row' : `ranking-row-${rank}`}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <AppText
        variant="label"
        color={isOwn ? 'primary' : 'secondaryText'}
        isCentered
        style={styles.rank}
      >
        {rank}
      </AppText>
      <PlayerAvatar name={name} />
      <View style={[styles.text, !isLargeText && styles.textRow]}>
        <AppText variant="label" style={styles.name}>
          {isOwn ? rankingStrings.formatOwnName(name) : name}
        </AppText>
        <AppText
          variant="label"
          color={isOwn ? 'primary' : 'text'}
          style={styles.score}
        >
          {formatCount(score)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  ownRow: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  rank: { minWidth: 30, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
  textRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  score: { fontVariant: ['tabular-nums'] },
}));
