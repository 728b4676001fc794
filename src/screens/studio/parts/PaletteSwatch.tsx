import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPaletteColor, type Palette } from '../../../domain/palette';
import { radii, shadows } from '../../../styles/tokens';

interface PaletteSwatchProps {
  palette: Palette;
}

const KEY_COUNT = 9;
const KEY_SIZE = 14;
const KEY_GAP = 2;

/** The palette's pattern on a 3 by 3 grid. */
export const PaletteSwatch = memo(function PaletteSwatchView({
  palette,
}: PaletteSwatchProps): ReactElement {
  return (
    <View style={styles.grid}>
      {Array.from({ length: KEY_COUNT }, (_, keyIndex) => (
        <View
          key={keyIndex}
          style={[
            styles.key,
            { backgroundColor: getPaletteColor(palette, KEY_COUNT, keyIndex) },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: KEY_GAP,
    width: 3 * (KEY_SIZE + KEY_GAP),
    marginHorizontal: 10,
  },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    borderRadius: radii.sm / 2,
    boxShadow: shadows.card,
  },
});
