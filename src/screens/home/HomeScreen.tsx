import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FooterAd } from '../../components/ads/AdBanner';
import { Columns, useHasTwoColumns } from '../../components/controls/Columns';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/tokens';
import { DesignSections } from './DesignSections';
import { HomeHeader } from './HomeHeader';
import { SectionLinks } from './SectionLinks';
import { TapSummaryCard } from './TapSummaryCard';

/** Excludes the screen padding. */
const SIDEBAR_CONTENT_WIDTH = 324;
/** The first star or opened design inserts a row above the picks; scrolled content then stays still. */
const SCROLL_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: spacing.sm,
};

/** On a phone in landscape, the summary and the links form a sidebar, so that designs are visible without scrolling. */
export function HomeScreen(): ReactElement {
  const screenPadding = useScreenPadding();
  const { width, isShort } = useWindowLayout();
  const hasSidebar = useHasTwoColumns() && isShort;
  const sidebarWidth = hasSidebar
    ? screenPadding.paddingLeft + SIDEBAR_CONTENT_WIDTH + spacing.sm
    : 0;
  const mainPadding = hasSidebar
    ? { ...screenPadding, paddingLeft: spacing.sm }
    : screenPadding;

  return (
    <View testID="home-screen" style={styles.screen}>
      <HomeHeader />
      <View style={styles.panes}>
        {hasSidebar && (
          <View style={{ width: sidebarWidth }}>
            <ScrollView
              contentContainerStyle={[
                styles.content,
                screenPadding,
                styles.sidebar,
              ]}
            >
              <TapSummaryCard />
              <SectionLinks />
            </ScrollView>
          </View>
        )}
        <ScrollView
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          style={styles.main}
          contentContainerStyle={[styles.content, mainPadding]}
        >
          {!hasSidebar && (
            <Columns>
              <TapSummaryCard />
              <SectionLinks />
            </Columns>
          )}
          <DesignSections
            parentWidth={width - sidebarWidth}
            parentPadding={mainPadding}
          />
        </ScrollView>
      </View>
      <FooterAd />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  sidebar: { flexGrow: 1, paddingRight: spacing.sm },
  main: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
