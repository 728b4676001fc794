import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import type { Design } from '../../domain/design';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/tokens';
import { DesignTile } from './DesignTile';

const PHONE_TILE_WIDTH = 96;
const TABLET_TILE_WIDTH = 128;

interface DesignRowProps {
  title: string;
  designs: Design[];
  /** Each tile gets `<testID>-card-<index>`. */
  testID: string;
}

export function DesignRow({
  title,
  designs,
  testID,
}: DesignRowProps): ReactElement {
  const { paddingLeft, paddingRight } = useScreenPadding();
  const { width, isTablet } = useWindowLayout();
  const tileWidth = isTablet ? TABLET_TILE_WIDTH : PHONE_TILE_WIDTH;
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <FlatList
        horizontal
        data={designs}
        renderItem={({ item, index }) => (
          <DesignTile
            design={item}
            width={tileWidth}
            testID={`${testID}-card-${index}`}
          />
        )}
        initialNumToRender={Math.ceil(width / tileWidth)}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        // The row scrolls under the screen's gutters.
        style={{ marginLeft: -paddingLeft, marginRight: -paddingRight }}
        contentContainerStyle={[styles.tiles, { paddingLeft, paddingRight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  tiles: { gap: spacing.sm },
});
