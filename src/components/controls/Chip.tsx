import type { ReactElement } from 'react';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  text: string;
  /** Replaces `text` for screen readers. */
  label?: string;
  isSelected: boolean;
  onPress: () => void;
  /** Set when the chip sits on a card rather than on the page background. */
  isOnCard?: boolean;
  testID?: string;
}

/** One option of a single choice. Wrap the options in a view with `role="radiogroup"`. */
export function Chip({
  text,
  label = text,
  isSelected,
  onPress,
  isOnCard,
  testID,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      testID={testID}
      style={[
        styles.chip,
        isOnCard && styles.onCard,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="smallLabel" color={isSelected ? 'onPrimary' : 'text'}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.primary },
}));
