import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Design } from '../../domain/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/tokens';
import { DesignTile } from './DesignTile';

/** At the default text size. */
const PHONE_TILE_WIDTH = 96;
const TABLET_TILE_WIDTH = 128;

export interface DesignTileListProps {
  designs: Design[];
  /** The parent's padding, which the list scrolls under. */
  parentPadding: { paddingLeft: number; paddingRight: number };
  /** Each tile gets `<testID>-card-<index>`. */
  testID: string;
}

export function DesignTileList({
  designs,
  parentPadding: { paddingLeft, paddingRight },
  testID,
}: DesignTileListProps): ReactElement {
  const { width, isTablet, fontScale } = useWindowLayout();
  const tileWidth = Math.round(
    (isTablet ? TABLET_TILE_WIDTH : PHONE_TILE_WIDTH) * Math.max(1, fontScale),
  );
  return (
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
      style={{ marginLeft: -paddingLeft, marginRight: -paddingRight }}
      contentContainerStyle={[styles.tiles, { paddingLeft, paddingRight }]}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
});
