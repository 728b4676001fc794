import { colord } from 'colord';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressRing } from '../../components/controls/ProgressRing';
import { TextPanel } from '../../components/controls/TextPanel';
import { getScene } from '../../data/scenes';
import type { Design } from '../../domain/design';
import { type DesignScene, useDesignScene } from '../../hooks/useDesignScene';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { COLORS } from '../../styles/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';

const MAX_RING_SIZE = 680;
/** The key's share of the ring's diameter. The case's rounded corners clear the ring. */
const KEY_SCALE = 0.7;
const STROKE_SCALE = 0.03;

interface RefreshLayoutProps {
  design: Design;
  /** The share of the ring that is drawn, from 0 to 1. */
  progress: number;
  ringContent: ReactNode;
  /** Shown below the ring, or beside it in landscape. */
  children: ReactNode;
}

/** A deeper shade of a light scene, the text colour over a dark one, and a mid-tone on a dark track over a photo. */
function getRingColors(scene: DesignScene): {
  color: string;
  trackColor: string;
} {
  if (scene.kind === 'photo') {
    return { color: COLORS.dark.primary, trackColor: COLORS.dark.overlay };
  }
  const color =
    scene.tone === 'light'
      ? colord(getScene(scene.sceneId).baseColor).darken(0.28).desaturate(0.15)
      : colord(COLORS.dark.text);
  return { color: color.toHex(), trackColor: color.alpha(0.22).toRgbString() };
}

export function useRingSize(): { ringSize: number; keySize: number } {
  const { width, height, isLandscape } = useWindowLayout();
  const availableSize = isLandscape
    ? Math.min(height * 0.82, width * 0.48)
    : Math.min(width * 0.86, height * 0.46);
  const ringSize = Math.round(Math.min(MAX_RING_SIZE, availableSize));
  return { ringSize, keySize: Math.round(ringSize * KEY_SCALE) };
}

/** The ring stays in one position through both states, so a last tap never lands on a button. */
export function RefreshLayout({
  design,
  progress,
  ringContent,
  children,
}: RefreshLayoutProps): ReactElement {
  const ringColors = getRingColors(useDesignScene(design));
  const { isLandscape } = useWindowLayout();
  const { ringSize, keySize } = useRingSize();
  const padding = {
    ...useScreenPadding(),
    paddingTop: useSafeAreaInsets().top + spacing.lg,
  };
  return (
    <View style={[styles.layout, isLandscape && styles.row, padding]}>
      <View style={[styles.ringArea, isLandscape && styles.ringColumn]}>
        <ProgressRing
          progress={progress}
          size={ringSize}
          strokeWidth={Math.round(ringSize * STROKE_SCALE)}
          {...ringColors}
        >
          <View style={{ width: keySize, height: keySize }}>{ringContent}</View>
        </ProgressRing>
      </View>
      <View style={styles.textArea}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.textContent,
            isLandscape && styles.textColumn,
          ]}
        >
          <TextPanel style={styles.panel}>{children}</TextPanel>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.lg },
  row: { flexDirection: 'row' },
  ringArea: { flex: 8, alignItems: 'center', justifyContent: 'flex-end' },
  ringColumn: { justifyContent: 'center' },
  textArea: { flex: 5 },
  textContent: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.sm },
  textColumn: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    // Clears the close button.
    paddingTop: MIN_TOUCH_SIZE,
    paddingBottom: MIN_TOUCH_SIZE,
  },
  panel: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
