import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { ToastTone } from '../../stores/toastStore';
import { type Accent, COLORS } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { ColorSchemeContext } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../styles/tokens';
import { AppText } from '../controls/AppText';
import { IconTile } from '../controls/IconTile';
import { Celebration } from '../effects/Celebration';

const TONE_STYLES: Record<
  ToastTone,
  { icon: IconName; accent: Accent; durationMs: number }
> = {
  info: { icon: 'information-outline', accent: 'blue', durationMs: 4000 },
  success: { icon: 'check-bold', accent: 'green', durationMs: 3000 },
  error: { icon: 'alert-circle-outline', accent: 'red', durationMs: 6000 },
  unlock: { icon: 'party-popper', accent: 'amber', durationMs: 5000 },
};

/**
 * Shows the current toast below the header, or over it where height is scarce. It is dark in both
 * schemes, to stand out from the cards. It takes no touches, so it never interrupts tapping.
 */
export function ToastHost(): ReactElement {
  const { toasts } = useRuntime();
  const toast = useStore(toasts.store);
  const isAppActive = useIsAppActive();
  const isMotionReduced = useReducedMotion();
  const { paddingLeft, paddingRight } = useScreenPadding();
  const headerOffset = useWindowLayout().isShort
    ? 0
    : MIN_TOUCH_SIZE + spacing.lg;
  const top = useSafeAreaInsets().top + headerOffset + spacing.sm;

  // A toast waits for the foreground, so that a failure in the background is seen.
  useEffect(() => {
    if (!toast || !isAppActive) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      toasts.hideToast,
      TONE_STYLES[toast.tone].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast, toasts, isAppActive]);

  return (
    <ColorSchemeContext value="dark">
      <View
        style={[styles.host, { top, left: paddingLeft, right: paddingRight }]}
      >
        {toast?.tone === 'unlock' && isAppActive && !isMotionReduced && (
          <Celebration key={toast.message} />
        )}
        {toast && (
          <Animated.View
            entering={isMotionReduced ? undefined : FadeInUp}
            exiting={isMotionReduced ? undefined : FadeOut}
            testID="toast"
            style={styles.toast}
          >
            <IconTile
              icon={TONE_STYLES[toast.tone].icon}
              accent={TONE_STYLES[toast.tone].accent}
              size={32}
            />
            <AppText
              variant="smallLabel"
              testID="toast-message"
              style={styles.message}
            >
              {toast.message}
            </AppText>
          </Animated.View>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.dark.secondaryText,
    backgroundColor: COLORS.dark.fill,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
});
