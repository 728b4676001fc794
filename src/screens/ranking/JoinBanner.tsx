import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { rankingStrings } from '../../localization/ranking';
import { spacing } from '../../styles/tokens';
import { MedalKeycap, PODIUM_RANKS } from './MedalKeycap';
import { PodiumBackdrop } from './PodiumBackdrop';

const MEDAL_SIZES = { short: 32, phone: 56, tablet: 128 };

/** The invitation above the join form. It grows into the screen's free height, up to a limit. */
export function JoinBanner(): ReactElement {
  const { isShort, isTablet } = useWindowLayout();
  const tallMedalSize = isTablet ? MEDAL_SIZES.tablet : MEDAL_SIZES.phone;
  return (
    <PodiumBackdrop style={[styles.banner, isShort && styles.shortBanner]}>
      <View style={styles.medals}>
        {PODIUM_RANKS.map(rank => (
          <MedalKeycap
            key={rank}
            rank={rank}
            baseSize={isShort ? MEDAL_SIZES.short : tallMedalSize}
          />
        ))}
      </View>
      <AppText
        variant={isTablet ? 'largeTitle' : 'title'}
        role="heading"
        isCentered
      >
        {rankingStrings.joinTitle}
      </AppText>
      <AppText variant={isTablet ? 'body' : 'caption'} isCentered>
        {rankingStrings.joinMessage}
      </AppText>
    </PodiumBackdrop>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,

    justifyContent: 'center',
    padding: spacing.lg,
  },
  shortBanner: { padding: spacing.sm },
  medals: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
});
