import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/controls/AppText';
import { BackButton } from '../../components/controls/BackButton';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { ScreenStatusBar } from '../../components/controls/ScreenStatusBar';
import { TextPanel } from '../../components/controls/TextPanel';
import type { Design } from '../../domain/design';
import { useDesignScene } from '../../hooks/useDesignScene';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { designStrings } from '../../localization/design';
import { spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { BoardActions } from './BoardActions';
import { TapCount } from './TapCount';

interface BoardLayoutProps {
  design: Design;
  /** The keyboard. It stays mounted through a rotation. */
  children: ReactNode;
}

const MIN_SIDE_COLUMN_WIDTH = 132;
/** Below this window height the large tap count would shrink the keyboard. */
const MIN_LARGE_COUNT_HEIGHT = 640;

/** Puts the controls above and below the keyboard in portrait, and beside it in landscape. */
export function BoardLayout({
  design,
  children,
}: BoardLayoutProps): ReactElement {
  const { width, height, isLandscape, isTablet } = useWindowLayout();
  const isOverPhoto = useDesignScene(design).kind === 'photo';
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const keyboardMargin = isTablet ? spacing.xxl : spacing.md;

  // The keyboard is about square, and the two columns share the rest of the width.
  const columnWidth = Math.max(
    MIN_SIDE_COLUMN_WIDTH,
    (width - height - padding.paddingLeft - padding.paddingRight) / 2,
  );
  const landscapePadding = { ...padding, paddingTop: insets.top + spacing.md };

  return (
    <View
      style={[styles.layout, isLandscape && [styles.row, landscapePadding]]}
    >
      {isLandscape ? (
        <View style={[styles.leadingColumn, { width: columnWidth }]}>
          <ScreenStatusBar />
          <BackButton isOverScene />
          <TextPanel>
            <AppText
              variant="heading"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              role="heading"
              numberOfLines={3}
            >
              {design.name}
            </AppText>
            <AppText
              variant="smallLabel"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {designStrings.formatSummary(design)}
            </AppText>
          </TextPanel>
        </View>
      ) : (
        <ScreenHeader title={design.name} isOverScene isOverPhoto={isOverPhoto}>
          <BoardActions design={design} />
        </ScreenHeader>
      )}
      <View style={[styles.keyboardArea, { marginHorizontal: keyboardMargin }]}>
        {children}
      </View>
      {isLandscape ? (
        <View style={[styles.trailingColumn, { width: columnWidth }]}>
          <BoardActions design={design} />
          <TapCount isCompact />
        </View>
      ) : (
        <View style={[styles.footer, padding]}>
          <TapCount isCompact={height < MIN_LARGE_COUNT_HEIGHT} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  keyboardArea: { flex: 1 },
  leadingColumn: { alignItems: 'flex-start', justifyContent: 'space-between' },
  trailingColumn: { alignItems: 'flex-end', justifyContent: 'space-between' },
  footer: { alignItems: 'center', paddingTop: spacing.lg },
});
