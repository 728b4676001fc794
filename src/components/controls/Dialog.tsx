import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles } from '../../styles/theme';
import { shadows, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';

interface DialogProps {
  title: string;
  message?: string;
  /** Shown before the title. */
  iconTile?: IconTileProps;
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
  iconTile,
  onDismiss,
  children,
  testID,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { isShort, isLargeText } = useWindowLayout();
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
            style={[styles.card, isShort && styles.wideCard]}
          >
            <View style={styles.text}>
              <View style={styles.titleRow}>
                {iconTile && !isLargeText && <IconTile {...iconTile} />}
                <AppText variant="title" role="heading" style={styles.title}>
                  {title}
                </AppText>
              </View>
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
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.raised,
  },
  wideCard: { maxWidth: 520 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  text: { gap: spacing.sm, marginBottom: spacing.xs },
}));
