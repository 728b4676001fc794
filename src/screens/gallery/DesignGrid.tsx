import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import {
  CARD_GAP,
  getCardWidth,
  getColumnCount,
} from '../../components/designs/cardGrid';
import { DesignCard } from '../../components/designs/DesignCard';
import { splitIntoChunks } from '../../domain/chunks';
import type { Design } from '../../domain/design';
import {
  useContentWidth,
  useScreenPadding,
} from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { galleryStrings } from '../../localization/gallery';

interface DesignGridProps {
  designs: Design[];
  emptyState: ReactElement;
}

/** Virtualises rows of cards. `numColumns` cannot change while mounted, so a rotation would lose the scroll offset. */
export function DesignGrid({
  designs,
  emptyState,
}: DesignGridProps): ReactElement {
  const padding = useScreenPadding();
  const gridWidth = useContentWidth();
  const columnCount = getColumnCount(gridWidth, useWindowLayout().fontScale);
  const cardWidth = getCardWidth(gridWidth, columnCount);
  const rows = useMemo(
    () => splitIntoChunks(designs, columnCount),
    [designs, columnCount],
  );

  return (
    <FlatList
      data={rows}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(design => (
            <DesignCard
              key={design.id}
              design={design}
              width={cardWidth}
              testID={`gallery-card-${design.id}`}
            />
          ))}
        </View>
      )}
      ListHeaderComponent={
        designs.length > 0 ? (
          <AppText
            variant="caption"
            color="secondaryText"
            testID="gallery-result-count"
            style={styles.resultCount}
          >
            {galleryStrings.formatResultCount(designs.length)}
          </AppText>
        ) : undefined
      }
      ListEmptyComponent={emptyState}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={5}
      testID="gallery-grid"
      style={styles.list}
      contentContainerStyle={[styles.content, padding]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
  resultCount: { marginBottom: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
});
