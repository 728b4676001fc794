import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Design } from '../../domain/design';
import { createThemedStyles, useColors } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { useFavoriteToggle } from './useFavoriteToggle';

interface FavoriteStarProps {
  design: Design;
  /** Draws a smaller star on a badge. */
  isOverArtwork: boolean;
  style: StyleProp<ViewStyle>;
}

export function FavoriteStar({
  design,
  isOverArtwork,
  style,
}: FavoriteStarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {
    icon,
    iconColor = colors.secondaryText,
    ...touchableProps
  } = useFavoriteToggle(design);
  return (
    <Touchable
      {...touchableProps}
      testID={`design-star-${design.id}`}
      style={[styles.target, style]}
    >
      <View style={isOverArtwork && styles.badge}>
        <Icon name={icon} size={isOverArtwork ? 20 : 24} color={iconColor} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  badge: { padding: 4, borderRadius: radii.sm, backgroundColor: colors.card },
}));
