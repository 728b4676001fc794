import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { KEYBOARD_SIZES, MATERIALS } from '../../domain/design';
import type { DesignFilter } from '../../domain/designFilter';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { designStrings, materialNames } from '../../localization/design';
import { galleryStrings } from '../../localization/gallery';
import { spacing } from '../../styles/tokens';

interface GalleryFiltersProps {
  filter: DesignFilter;
  onChange: (filter: DesignFilter) => void;
}

function ScrollingRow({ children }: { children: ReactNode }): ReactElement {
  const { paddingLeft, paddingRight } = useScreenPadding();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.row, { paddingLeft, paddingRight }]}
    >
      {children}
    </ScrollView>
  );
}

/** Two rows of chips, or one in landscape, where height is scarce. */
export function GalleryFilters({
  filter,
  onChange,
}: GalleryFiltersProps): ReactElement {
  const { isLandscape } = useWindowLayout();

  const sizeChips = (
    <View
      role="radiogroup"
      aria-label={galleryStrings.sizeFilter}
      style={styles.group}
    >
      {[null, ...KEYBOARD_SIZES].map(size => (
        <Chip
          key={size ?? 'any'}
          text={size ? String(size) : galleryStrings.anySize}
          label={
            size ? designStrings.formatKeyCount(size) : galleryStrings.anySize
          }
          isSelected={filter.size === size}
          onPress={() => onChange({ ...filter, size })}
          testID={`gallery-size-${size ?? 'any'}`}
        />
      ))}
    </View>
  );
  const materialChips = (
    <View
      role="radiogroup"
      aria-label={galleryStrings.materialFilter}
      style={styles.group}
    >
      {[null, ...MATERIALS].map(material => (
        <Chip
          key={material ?? 'any'}
          text={material ? materialNames[material] : galleryStrings.anyMaterial}
          isSelected={filter.material === material}
          onPress={() => onChange({ ...filter, material })}
          testID={`gallery-material-${material ?? 'any'}`}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.filters}>
      <ScrollingRow>
        {sizeChips}
        {isLandscape && materialChips}
      </ScrollingRow>
      {!isLandscape && <ScrollingRow>{materialChips}</ScrollingRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.md },
  row: { gap: spacing.xl },
  // With this gap, all six sizes fit a 390 dp window.
  group: { flexDirection: 'row', gap: spacing.xs },
});
