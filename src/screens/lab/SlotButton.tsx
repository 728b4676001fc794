import type { ReactElement } from 'react';
import { AppText } from '../../components/controls/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { getSoundBank } from '../../data/soundBanks';
import type { BankId } from '../../domain/soundBank';
import { compareStrings } from '../../localization/lab';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';

interface SlotButtonProps {
  slotIndex: number;
  bankId: BankId;
  isSelected: boolean;
  onPress: () => void;
}

/** Names a slot's switch, and makes that slot the target of the switch picker. */
export function SlotButton({
  slotIndex,
  bankId,
  isSelected,
  onPress,
}: SlotButtonProps): ReactElement {
  const styles = useStyles();
  const { switchName } = getSoundBank(bankId);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={compareStrings.formatSlotLabel(slotIndex + 1, switchName)}
      onPress={onPress}
      testID={`lab-slot-option-${slotIndex}`}
      style={[styles.button, isSelected && styles.selected]}
    >
      <AppText
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        variant="smallLabel"
        color={isSelected ? 'onPrimary' : 'text'}
        isCentered
      >
        {switchName}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  selected: { backgroundColor: colors.primary },
}));
