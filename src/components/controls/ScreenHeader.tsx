import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { ScreenStatusBar } from './ScreenStatusBar';

interface ScreenHeaderProps {
  title: string;
  /** Set when the header is drawn over a scene. */
  isOverScene?: boolean;
  /** Trailing buttons. */
  children?: ReactNode;
}

/** Back button, title and actions, below the status bar. */
export function ScreenHeader({
  title,
  isOverScene,
  children,
}: ScreenHeaderProps): ReactElement {
  const { paddingLeft, paddingRight } = useScreenPadding();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <View style={[styles.header, { paddingTop, paddingLeft, paddingRight }]}>
      <ScreenStatusBar />
      <BackButton isOverScene={isOverScene} />
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
