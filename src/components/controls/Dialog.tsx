import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { createThemedStyles } from '../../styles/theme';
import { shadows, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for the Android back button and the iOS escape gesture. */
  onDismiss: () => void;
  /** Fields and rows, then the buttons, stacked from top to bottom. */
  children: ReactNode;
  testID?: string;
}

/** A modal card, visible while mounted. It scrolls and stays above the on-screen keyboard. */
export function Dialog({
  title,
  message,
  onDismiss,
  children,
  testID,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const padding = useScreenPadding();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding, { paddingTop }]}
        >
          <Card
            testID={testID}
            onAccessibilityEscape={onDismiss}
            style={styles.card}
          >
            <View style={styles.text}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {message ? (
                <AppText color="secondaryText">{message}</AppText>
              ) : null}
            </View>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
    boxShadow: shadows.raised,
  },
  text: { gap: spacing.sm, marginBottom: spacing.xs },
}));
