import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';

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
  return (
    <HeaderBar>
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
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: spacing.xs },
});
