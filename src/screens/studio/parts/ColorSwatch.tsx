import { colord } from 'colord';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { COLORS } from '../../../styles/colors';
import { createThemedStyles } from '../../../styles/theme';
import { MIN_TOUCH_SIZE, radii } from '../../../styles/tokens';

interface ColorSwatchProps {
  label: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
  testID: string;
}

export function ColorSwatch({
  label,
  color,
  isSelected,
  onPress,
  testID,
}: ColorSwatchProps): ReactElement {
  const styles = useStyles();
  const tickColor = COLORS[colord(color).isDark() ? 'dark' : 'light'].text;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      testID={testID}
      style={[styles.ring, isSelected && styles.selected]}
    >
      <View style={[styles.circle, { backgroundColor: color }]}>
        {isSelected && <Icon name="check-bold" size={18} color={tickColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    alignSelf: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
