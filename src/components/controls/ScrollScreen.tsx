import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { ScreenHeader } from './ScreenHeader';

interface ScrollScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** Pinned below the scrolling content. It handles its own safe area. */
  footer?: ReactNode;
  /** Lifts the width limit of a single column, for content that uses `Columns`. */
  isFullWidth?: boolean;
  children?: ReactNode;
  testID: string;
}

/** A header above one centred, scrolling column of cards. */
export function ScrollScreen({
  title,
  headerActions,
  footer,
  isFullWidth,
  children,
  testID,
}: ScrollScreenProps): ReactElement {
  const padding = useScreenPadding();
  return (
    // An edge-to-edge Android window does not resize for the keyboard. iOS adjusts the scroll insets.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      testID={testID}
      style={styles.screen}
    >
      <ScreenHeader title={title}>{headerActions}</ScreenHeader>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[styles.content, padding]}
      >
        <View style={[styles.column, !isFullWidth && styles.limitedColumn]}>
          {children}
        </View>
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.xs },
  column: {
    flexGrow: 1,
    width: '100%',
    gap: spacing.md,
  },
  limitedColumn: { maxWidth: MAX_CONTENT_WIDTH },
});
