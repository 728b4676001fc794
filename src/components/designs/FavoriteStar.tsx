import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Design } from '../../domain/design';
import { useIsFavorite } from '../../hooks/useDesign';
import { useRuntime } from '../../hooks/useRuntime';
import { designStrings } from '../../localization/design';
import { useColors } from '../../styles/theme';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';

interface FavoriteStarProps {
  design: Design;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteStar({
  design,
  style,
}: FavoriteStarProps): ReactElement {
  const colors = useColors();
  const { library } = useRuntime();
  const isFavorite = useIsFavorite(design.id);
  const formatLabel = isFavorite
    ? designStrings.formatRemoveFavorite
    : designStrings.formatAddFavorite;
  return (
    <Touchable
      label={formatLabel(design.name)}
      onPress={() => library.toggleFavorite(design.id)}
      testID={`design-star-${design.id}`}
      style={[styles.star, style]}
    >
      <Icon
        name={isFavorite ? 'star' : 'star-outline'}
        size={24}
        color={isFavorite ? colors.accents.amber : colors.secondaryText}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
