import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { Accent } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  accent: Accent;
  title: string;
  message: string;
  /** The action to take next. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  icon,
  accent,
  title,
  message,
  children,
  testID,
}: EmptyStateProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View testID={testID} style={[styles.container, isShort && styles.compact]}>
      <IconTile icon={icon} accent={accent} size={isShort ? 56 : 72} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  compact: { gap: spacing.md, padding: spacing.sm },
  text: { gap: spacing.xs, maxWidth: 320 },
});
