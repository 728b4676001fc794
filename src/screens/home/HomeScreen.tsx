import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AdBanner } from '../../components/ads/AdBanner';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { homeStrings } from '../../localization/home';
import { spacing } from '../../styles/tokens';
import { DailyPicks } from './DailyPicks';
import { DesignRow } from './DesignRow';
import { EmptyDesignRow } from './EmptyDesignRow';
import { HomeHeader } from './HomeHeader';
import { SectionLinks } from './SectionLinks';
import { TapSummaryCard } from './TapSummaryCard';

/** From this window width, the summary and the section links share a row. */
const SIDE_BY_SIDE_WIDTH = 760;

export function HomeScreen(): ReactElement {
  const { designs, favorites, recents, library } = useRuntime();
  const padding = useScreenPadding();
  const isSideBySide = useWindowLayout().width >= SIDE_BY_SIDE_WIDTH;
  // Both rows show user designs, so they also follow edits and deletions.
  useStore(designs.store);
  const favoriteDesigns = useStore(
    favorites.store,
    useShallow(() => library.listFavorites()),
  );
  const recentDesigns = useStore(
    recents.store,
    useShallow(() => library.listRecents()),
  );

  return (
    <View testID="home-screen" style={styles.screen}>
      <HomeHeader />
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        <View style={[styles.overview, isSideBySide && styles.overviewRow]}>
          <View style={isSideBySide && styles.overviewColumn}>
            <TapSummaryCard />
          </View>
          <View style={isSideBySide && styles.overviewColumn}>
            <SectionLinks />
          </View>
        </View>
        {favoriteDesigns.length > 0 && (
          <DesignRow
            title={homeStrings.favorites}
            designs={favoriteDesigns}
            testID="home-favorite"
          />
        )}
        {recentDesigns.length > 0 && (
          <DesignRow
            title={homeStrings.recents}
            designs={recentDesigns}
            testID="home-recent"
          />
        )}
        <DailyPicks />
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
      </ScrollView>
      <AdBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  overview: { gap: spacing.md },
  overviewRow: { flexDirection: 'row', gap: spacing.lg },
  overviewColumn: { flex: 1 },
});
