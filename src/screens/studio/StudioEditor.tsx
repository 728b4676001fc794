import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/controls/Card';
import type { DesignContent } from '../../domain/designEdits';
import {
  getActiveKey,
  INITIAL_SELECTION,
  listSelectedKeys,
  selectKey,
} from '../../domain/keySelection';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { studioStrings } from '../../localization/studio';
import { spacing } from '../../styles/tokens';
import { PanelScroll } from './parts/PanelScroll';
import { PreviewToolbar } from './PreviewToolbar';
import { StudioPreview } from './StudioPreview';
import { StudioTabs } from './StudioTabs';
import { STUDIO_TABS } from './tabs';
import { useIsSoftKeyboardVisible } from './useIsSoftKeyboardVisible';

interface StudioEditorProps {
  design: DesignContent;
  onOpenMenu: () => void;
  onNext: () => void;
}

/** A window whose long side is under this size gets tighter gaps and the narrow sidebar. */
const COMPACT_WINDOW_SIZE = 740;
/** Fits the whole sidebar at the default font scale. On a tablet the preview takes the rest. */
const MAX_TOOLS_HEIGHT = 450;

/** The preview, tabs and panel. Every layout has the same element tree, so rotation keeps all state. */
export function StudioEditor({
  design,
  onOpenMenu,
  onNext,
}: StudioEditorProps): ReactElement {
  const { width, height, fontScale, isLandscape, isTablet, isWide } =
    useWindowLayout();
  const padding = useScreenPadding();
  const isTyping = useIsSoftKeyboardVisible();
  const [tab, setTab] = useState(STUDIO_TABS[0]);
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const isCompact = Math.max(width, height) < COMPACT_WINDOW_SIZE;
  const maxToolsHeight = MAX_TOOLS_HEIGHT * Math.max(fontScale, 1);
  const gap = isCompact ? spacing.sm : spacing.md;

  function listOutlinedKeys(): number[] {
    if (tab.id === 'legends') {
      return [getActiveKey(selection, design.size)];
    }
    return tab.id === 'color' && selection.scope !== 'all'
      ? listSelectedKeys(selection, design.size)
      : [];
  }

  function handleKeyPress(keyIndex: number): void {
    if (tab.id === 'legends') {
      setSelection(current => ({ ...current, keyIndices: [keyIndex] }));
    } else if (tab.id === 'color') {
      setSelection(current => selectKey(current, keyIndex));
    }
  }

  const panel = (
    <tab.Panel
      design={design}
      selection={selection}
      onSelectionChange={setSelection}
    />
  );

  return (
    <View
      style={[styles.body, isLandscape && styles.sideBySide, padding, { gap }]}
    >
      <StudioPreview
        design={design}
        outlinedKeys={listOutlinedKeys()}
        onKeyPress={handleKeyPress}
        style={isLandscape && !isTablet ? styles.narrowPreview : styles.preview}
      >
        {!isTyping && (
          <PreviewToolbar
            name={design.name}
            onOpenMenu={onOpenMenu}
            onNext={onNext}
          />
        )}
      </StudioPreview>
      <View
        style={[
          styles.tools,
          isWide && styles.withSidebar,
          !isLandscape && [styles.belowPreview, { maxHeight: maxToolsHeight }],
          { gap },
        ]}
      >
        {(isWide || !isTyping) && (
          <StudioTabs
            selectedTab={tab}
            onSelect={setTab}
            isSidebar={isWide}
            hasInlineLabels={isTablet || (isLandscape && !isCompact)}
          />
        )}
        <Card
          key={tab.id}
          role="tabpanel"
          aria-label={studioStrings.tabs[tab.id]}
          style={styles.panel}
        >
          {tab.isList ? panel : <PanelScroll>{panel}</PanelScroll>}
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  preview: { flex: 17 },
  narrowPreview: { flex: 13.3 },
  tools: { flex: 20 },
  panel: { flex: 1, padding: 0, overflow: 'hidden' },
  withSidebar: { flexDirection: 'row' },
  // Above the on-screen keyboard the preview shrinks first, leaving room for a field and its error.
  belowPreview: { minHeight: 130 },
});
