import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';

/** Below this window width, a title beside three buttons needs the smaller type. */
const MIN_LARGE_TITLE_WIDTH = 360;

interface ScreenHeaderProps {
  title: string;
  /** Set when the header is drawn over a scene. */
  isOverScene?: boolean;
  /** Trailing buttons. */
  children?: ReactNode;
}

/** Back button, title and actions. */
export function ScreenHeader({
  title,
  isOverScene,
  children,
}: ScreenHeaderProps): ReactElement {
  const { width } = useWindowLayout();
  return (
    <HeaderBar>
      <BackButton isOverScene={isOverScene} />
      <AppText
        variant={width < MIN_LARGE_TITLE_WIDTH ? 'heading' : 'title'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: spacing.xs },
});
