import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import type { GameRound } from '../../domain/tapGame';
import { gameStrings } from '../../localization/game';
import { recordsStrings } from '../../localization/records';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { useBestScore } from './useBestScore';

interface RoundStatisticsProps {
  round: GameRound;
}

export function RoundStatistics({ round }: RoundStatisticsProps): ReactElement {
  const styles = useStyles();
  const bestScore = useBestScore(round.grid);
  const statistics = [
    { name: 'hits', value: round.hitCount },
    { name: 'misses', value: round.missCount },
    { name: 'best', value: bestScore ?? recordsStrings.noScore },
  ] as const;
  return (
    <View style={styles.row}>
      {statistics.map(({ name, value }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${gameStrings[name]}: ${value}`}
          testID={`game-${name}-tile`}
          style={styles.tile}
        >
          <AppText
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            variant="heading"
          >
            {value}
          </AppText>
          <AppText
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            variant="caption"
            color="secondaryText"
          >
            {gameStrings[name]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
}));
