import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import type { Design } from '../../domain/design';
import { REFRESH_DURATION_MS } from '../../domain/refresh';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { refreshStrings } from '../../localization/refresh';
import { RefreshLayout } from './RefreshLayout';

interface RefreshCountdownProps {
  design: Design;
  onFinish: () => void;
  /** The key. As a child, it does not render when the countdown ticks. */
  children: ReactNode;
}

export function RefreshCountdown({
  design,
  onFinish,
  children,
}: RefreshCountdownProps): ReactElement {
  const remainingMs = useCountdown({
    durationMs: REFRESH_DURATION_MS,
    isRunning: useIsScreenActive(),
    onFinish,
  });
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  return (
    <RefreshLayout
      design={design}
      progress={remainingMs / REFRESH_DURATION_MS}
      ringContent={children}
    >
      <View
        accessible
        role="timer"
        aria-label={refreshStrings.formatRemaining(remainingSeconds)}
        testID="refresh-timer"
      >
        <AppText variant="display" isCentered testID="refresh-countdown">
          {remainingSeconds}
        </AppText>
        <AppText isCentered>{refreshStrings.hint}</AppText>
      </View>
    </RefreshLayout>
  );
}
