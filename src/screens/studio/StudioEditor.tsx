import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { PanelCard } from './parts/PanelCard';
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

/** The preview, tabs and panel. Every layout has the same element tree, so rotation keeps all state. */
export function StudioEditor({
  design,
  onOpenMenu,
  onNext,
}: StudioEditorProps): ReactElement {
  const { width, height, isLandscape, isTablet, isWide } = useWindowLayout();
  const padding = useScreenPadding();
  const isTyping = useIsSoftKeyboardVisible();
  const [tab, setTab] = useState(STUDIO_TABS[0]);
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const isCompact = Math.max(width, height) < COMPACT_WINDOW_SIZE;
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
          !isLandscape && styles.belowPreview,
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
        <PanelCard key={tab.id} label={studioStrings.tabs[tab.id]}>
          <tab.Panel
            design={design}
            selection={selection}
            onSelectionChange={setSelection}
          />
        </PanelCard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  preview: { flex: 0.85 },
  narrowPreview: { flex: 0.66 },
  tools: { flex: 1 },
  withSidebar: { flexDirection: 'row' },
  // Above the on-screen keyboard the preview shrinks first, leaving room for a field and its error.
  belowPreview: { minHeight: 130 },
});
