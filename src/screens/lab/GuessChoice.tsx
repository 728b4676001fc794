import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Icon } from '../../components/controls/Icon';
import { ChoiceTile } from '../../components/controls/ChoiceTile';
import { FittedKeycap } from '../../components/keyboard/FittedKeycap';
import { getSoundBank } from '../../data/soundBanks';
import type { BankId } from '../../domain/soundBank';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { guessStrings } from '../../localization/lab';
import { createThemedStyles, useColors } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { getSwitchCap } from './labDesign';

export type ChoiceOutcome = 'correct' | 'wrong';

interface GuessChoiceProps {
  bankId: BankId;
  /** Puts each word of the name on its own line, so that all caps in a row have the same size. */
  isNarrow: boolean;
  hasKeycap: boolean;
  isSelected: boolean;
  /** Null until the round is answered, and for a choice that is neither the answer nor the hidden switch. */
  outcome: ChoiceOutcome | null;
  onPress: () => void;
  testID: string;
}

const OUTCOME_ICONS = {
  correct: { name: 'check-circle', color: 'success' },
  wrong: { name: 'close-circle', color: 'danger' },
} as const;

export function GuessChoice({
  bankId,
  isNarrow,
  hasKeycap,
  isSelected,
  outcome,
  onPress,
  testID,
}: GuessChoiceProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const { switchName } = getSoundBank(bankId);
  return (
    <ChoiceTile
      isSelected={isSelected}
      label={
        outcome
          ? guessStrings.formatChoiceLabel[outcome](switchName)
          : switchName
      }
      onPress={onPress}
      testID={testID}
      style={[styles.choice, outcome && styles[outcome]]}
    >
      {hasKeycap && <FittedKeycap {...getSwitchCap(bankId)} minSize={24} />}
      <AppText
        variant={isTablet ? 'heading' : 'smallLabel'}
        isCentered
        style={!isTablet && styles.name}
      >
        {isNarrow ? switchName.replace(' ', '\n') : switchName}
      </AppText>
      {outcome && (
        <View style={styles.badge}>
          <Icon
            name={OUTCOME_ICONS[outcome].name}
            size={20}
            color={colors[OUTCOME_ICONS[outcome].color]}
          />
        </View>
      )}
    </ChoiceTile>
  );
}

const useStyles = createThemedStyles(colors => ({
  choice: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  correct: { borderColor: colors.success, backgroundColor: colors.successFill },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  name: { fontSize: 12, lineHeight: 15 },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
}));
