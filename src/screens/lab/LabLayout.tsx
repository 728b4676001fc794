import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { StageCelebration } from '../../components/effects/StageCelebration';
import { SceneBackground } from '../../components/scenes/SceneBackground';
import { getScene, type SceneId } from '../../data/scenes';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { ColorSchemeContext, createThemedStyles } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';

interface LabLayoutProps {
  sceneId: SceneId;
  /** The stage's share of a portrait window, relative to the panel's 1. */
  stageFlex: number;
  /** Drawn over the scene. */
  stage: ReactNode;
  /** Confetti crosses the stage when this becomes true. */
  isCelebrating?: boolean;
  /** Pinned below the panel's content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A stage above a panel, or beside it in landscape. Each scrolls when its content overflows.
 * With large text, both take their full height and scroll as one page.
 */
export function LabLayout({
  sceneId,
  stageFlex,
  stage,
  isCelebrating,
  footer,
  children,
}: LabLayoutProps): ReactElement {
  const styles = useStyles();
  const { isLandscape, isTablet, isLargeText } = useWindowLayout();
  const contentStyle = [styles.content, isTablet && styles.tabletContent];

  function renderContent(content: ReactNode): ReactElement {
    return isLargeText ? (
      <View style={contentStyle}>{content}</View>
    ) : (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={contentStyle}
      >
        {content}
      </ScrollView>
    );
  }

  function getSizeStyle(flex: number): ViewStyle {
    return isLargeText ? { flexGrow: flex } : { flex };
  }

  const sections = (
    <>
      <View style={[styles.stage, getSizeStyle(isLandscape ? 1 : stageFlex)]}>
        <ColorSchemeContext value={getScene(sceneId).tone}>
          <SceneBackground sceneId={sceneId} />
          {renderContent(stage)}
          {isCelebrating && <StageCelebration />}
        </ColorSchemeContext>
      </View>
      <View style={[styles.panel, getSizeStyle(1)]}>
        {renderContent(children)}
        {footer && (
          <View style={[styles.footer, isTablet && styles.tabletFooter]}>
            {footer}
          </View>
        )}
      </View>
    </>
  );

  return isLargeText ? (
    <ScrollView contentContainerStyle={styles.page}>{sections}</ScrollView>
  ) : (
    <View style={[styles.layout, isLandscape && styles.row]}>{sections}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layout: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  page: { flexGrow: 1, gap: spacing.md },
  stage: { borderRadius: radii.lg, overflow: 'hidden' },
  panel: {
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  tabletContent: { gap: spacing.lg, padding: spacing.xl },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  tabletFooter: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
}));
