import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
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
  /** Puts the title on a panel, because a photo can have any brightness. */
  isOverPhoto?: boolean;
  /** Trailing buttons. */
  children?: ReactNode;
}

/** Back button, title and actions. */
export function ScreenHeader({
  title,
  isOverScene,
  isOverPhoto,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowLayout();
  return (
    <HeaderBar>
      <BackButton isOverScene={isOverScene} />
      <View style={styles.titleArea}>
        <View style={isOverPhoto ? styles.titlePanel : styles.title}>
          <AppText
            variant={width < MIN_LARGE_TITLE_WIDTH ? 'heading' : 'title'}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
      </View>
      {children}
    </HeaderBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  titleArea: { flex: 1, flexDirection: 'row' },
  title: { flexShrink: 1, marginLeft: spacing.xs },
  titlePanel: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
}));
