import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Keycap } from '../../components/keyboard/Keycap';
import { getSoundBank } from '../../data/soundBanks';
import {
  findNextChoiceCount,
  type GuessRound,
  isAnswerCorrect,
  STREAK_TO_ADVANCE,
} from '../../domain/guessGame';
import { EMPTY_LEGEND, type Legend } from '../../domain/legend';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { guessStrings } from '../../localization/lab';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { useIsCompact } from './useIsCompact';

interface GuessStatusProps {
  round: GuessRound;
}

const CHECK_LEGEND: Legend = { type: 'icon', value: 'check' };

const SIZE_CLASSES = {
  compact: { titleVariant: 'label', detailVariant: 'caption', capSize: 26 },
  regular: { titleVariant: 'title', detailVariant: 'caption', capSize: 44 },
  large: { titleVariant: 'largeTitle', detailVariant: 'heading', capSize: 72 },
} as const;

function formatProgress(round: GuessRound): string {
  const nextChoiceCount = findNextChoiceCount(round);
  return nextChoiceCount === undefined
    ? guessStrings.formatTopStreak(round.streak)
    : guessStrings.formatProgress(
        STREAK_TO_ADVANCE - round.streak,
        nextChoiceCount,
      );
}

function formatMessages(round: GuessRound): { title: string; detail: string } {
  if (!round.isAnswered) {
    return { title: guessStrings.question, detail: guessStrings.hint };
  }
  return {
    title: isAnswerCorrect(round) ? guessStrings.correct : guessStrings.wrong,
    detail: guessStrings.formatReveal(
      getSoundBank(round.hiddenBankId).switchName,
    ),
  };
}

/** The question or the feedback on its answer, and the streak as a row of keycaps. */
export function GuessStatus({ round }: GuessStatusProps): ReactElement {
  const colors = useColors();
  const { isTablet, isLargeText } = useWindowLayout();
  const phoneSizeClass = useIsCompact() ? 'compact' : 'regular';
  const { titleVariant, detailVariant, capSize } =
    SIZE_CLASSES[isTablet ? 'large' : phoneSizeClass];
  const { title, detail } = formatMessages(round);
  useAnnouncement(`${title} ${detail}`);

  return (
    <View style={[styles.status, !isLargeText && styles.column]}>
      <View>
        <AppText variant={titleVariant} role="heading">
          {title}
        </AppText>
        <AppText variant={detailVariant}>{detail}</AppText>
      </View>
      <View style={styles.streak}>
        {Array.from({ length: STREAK_TO_ADVANCE }, (_, index) => (
          <Keycap
            key={index}
            size={capSize}
            material="abs"
            color={colors.accents[index < round.streak ? 'green' : 'slate']}
            legend={index < round.streak ? CHECK_LEGEND : EMPTY_LEGEND}
          />
        ))}
      </View>
      <AppText variant={detailVariant}>{formatProgress(round)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', gap: spacing.sm },
  column: { flex: 1 },
  streak: { flexDirection: 'row', gap: spacing.xs },
});
