import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenPadding } from '../../hooks/useScreenPadding';
import { useStoreWhileFocused } from '../../hooks/useStoreWhileFocused';
import { homeStrings } from '../../localization/home';
import { spacing } from '../../styles/tokens';
import { DailyPicks } from './DailyPicks';
import { DesignRow } from './DesignRow';
import { EmptyDesignRow } from './EmptyDesignRow';

interface DesignSectionsProps {
  /** The parent's width, including `parentPadding`. */
  parentWidth: number;
  parentPadding: ScreenPadding;
}

/** Favourites and Recents sit above the picks when they have entries, and below them when empty. */
export function DesignSections({
  parentWidth,
  parentPadding,
}: DesignSectionsProps): ReactElement {
  const { designs, favorites, recents, library } = useRuntime();
  // Both rows show user designs, so they also follow edits and deletions.
  useStore(designs.store);
  const favoriteDesigns = useStore(
    favorites.store,
    useShallow(() => library.listFavorites()),
  );
  const recentDesigns = useStoreWhileFocused(
    recents.store,
    useShallow(() => library.listRecents()),
  );

  return (
    <>
      {favoriteDesigns.length > 0 && (
        <DesignRow
          title={homeStrings.favorites}
          designs={favoriteDesigns}
          parentPadding={parentPadding}
          testID="home-favorite"
        />
      )}
      {recentDesigns.length > 0 && (
        <DesignRow
          title={homeStrings.recents}
          designs={recentDesigns}
          parentPadding={parentPadding}
          testID="home-recent"
        />
      )}
      <DailyPicks
        gridWidth={
          parentWidth - parentPadding.paddingLeft - parentPadding.paddingRight
        }
      />
      {(favoriteDesigns.length === 0 || recentDesigns.length === 0) && (
        <View style={styles.emptyRows}>
          {favoriteDesigns.length === 0 && (
            <EmptyDesignRow
              icon="star-outline"
              accent="amber"
              title={homeStrings.favorites}
              description={homeStrings.favoritesEmpty}
              testID="home-favorites-empty"
            />
          )}
          {recentDesigns.length === 0 && (
            <EmptyDesignRow
              icon="history"
              accent="blue"
              title={homeStrings.recents}
              description={homeStrings.recentsEmpty}
              testID="home-recents-empty"
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyRows: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
