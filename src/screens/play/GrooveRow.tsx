import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { IconTile } from '../../components/controls/IconTile';
import { Touchable } from '../../components/controls/Touchable';
import type { Accent } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface GrooveRowProps {
  title: string;
  caption: string;
  icon: IconName;
  accent: Accent;
  isSelected: boolean;
  onPress: () => void;
  testID: string;
  /** Drawn at the trailing edge. */
  children?: ReactNode;
}

export function GrooveRow({
  title,
  caption,
  icon,
  accent,
  isSelected,
  onPress,
  testID,
  children,
}: GrooveRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${title}, ${caption}`}
      onPress={onPress}
      testID={testID}
      style={[styles.row, isSelected && styles.selected]}
    >
      <IconTile icon={icon} accent={accent} size={38} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.md,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryFill,
  },
  text: { flex: 1 },
}));
