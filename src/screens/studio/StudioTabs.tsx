import { type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { Icon } from '../../components/controls/Icon';
import { IconTile } from '../../components/controls/IconTile';
import { Touchable } from '../../components/controls/Touchable';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { studioStrings } from '../../localization/studio';
import { createThemedStyles, useColors } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { STUDIO_TABS, type StudioTab } from './tabs';

interface StudioTabsProps {
  selectedTab: StudioTab;
  onSelect: (tab: StudioTab) => void;
  isSidebar: boolean;
  /** Puts each label beside its icon rather than below it. */
  hasInlineLabels: boolean;
}

const ICON_SIZE = 28;

export function StudioTabs({
  selectedTab,
  onSelect,
  isSidebar,
  hasInlineLabels,
}: StudioTabsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const viewportRef = useRef({ width: 0, height: 0 });
  const contentRef = useRef({ width: 0, height: 0 });

  /** Brings the neighbours of `tab` into view, which shows that there are more tabs. */
  function centerTab(tab: StudioTab, animated: boolean): void {
    const position = (STUDIO_TABS.indexOf(tab) + 0.5) / STUDIO_TABS.length;
    const getOffset = (side: 'width' | 'height'): number =>
      contentRef.current[side] * position - viewportRef.current[side] / 2;
    scrollRef.current?.scrollTo(
      isSidebar
        ? { y: getOffset('height'), animated }
        : { x: getOffset('width'), animated },
    );
  }

  function renderTab(tab: StudioTab): ReactElement {
    const isSelected = tab === selectedTab;
    const label = studioStrings.tabs[tab.id];
    return (
      <Touchable
        key={tab.id}
        role="tab"
        aria-selected={isSelected}
        label={label}
        onPress={() => {
          onSelect(tab);
          centerTab(tab, !isMotionReduced);
        }}
        testID={`studio-${tab.id}-tab`}
        style={[
          styles.tab,
          hasInlineLabels && styles.inlineTab,
          isSelected && styles.selectedTab,
        ]}
      >
        {isSelected ? (
          <View style={styles.selectedIcon}>
            <Icon name={tab.icon} size={20} color={colors.onPrimary} />
          </View>
        ) : (
          <IconTile icon={tab.icon} accent={tab.accent} size={ICON_SIZE} />
        )}
        <AppText
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          variant="smallLabel"
          color={isSelected ? 'onPrimary' : 'text'}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollRef}
        horizontal={!isSidebar}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => {
          viewportRef.current = event.nativeEvent.layout;
          centerTab(selectedTab, false);
        }}
        onContentSizeChange={(width, height) => {
          contentRef.current = { width, height };
          centerTab(selectedTab, false);
        }}
      >
        <View role="tablist" style={[styles.list, !isSidebar && styles.row]}>
          {STUDIO_TABS.map(renderTab)}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: 0, overflow: 'hidden' },
  list: { padding: spacing.xs },
  row: { flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    gap: 2,
    minWidth: 64,
    padding: 6,
    borderRadius: radii.md,
  },
  inlineTab: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  selectedTab: { backgroundColor: colors.primary },
  selectedIcon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
