import type { Design } from '../../domain/design';
import { useIsFavorite } from '../../hooks/useDesign';
import { useRuntime } from '../../hooks/useRuntime';
import { designStrings } from '../../localization/design';
import type { IconName } from '../../styles/sections';
import { useColors } from '../../styles/theme';

interface FavoriteToggle {
  icon: IconName;
  /** Undefined while the design is not a favourite. */
  iconColor: string | undefined;
  label: string;
  onPress: () => void;
}

/** The props of a star button for `design`. */
export function useFavoriteToggle({ id, name }: Design): FavoriteToggle {
  const colors = useColors();
  const { library } = useRuntime();
  const isFavorite = useIsFavorite(id);
  return {
    icon: isFavorite ? 'star' : 'star-outline',
    iconColor: isFavorite ? colors.accents.amber : undefined,
    label: isFavorite
      ? designStrings.formatRemoveFavorite(name)
      : designStrings.formatAddFavorite(name),
    onPress: () => library.toggleFavorite(id),
  };
}
