import type { ReactElement } from 'react';
import { AppText } from '../../components/controls/AppText';
import { COUNT_IN_DURATION_MS } from '../../domain/tapGame';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { gameStrings } from '../../localization/game';
import { KeycapNumber } from './KeycapNumber';

interface CountInPanelProps {
  onFinish: () => void;
}

export function CountInPanel({ onFinish }: CountInPanelProps): ReactElement {
  const remainingMs = useCountdown({
    durationMs: COUNT_IN_DURATION_MS,
    isRunning: true,
    onFinish,
  });
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  useAnnouncement(String(remainingSeconds));
  return (
    <>
      <AppText variant="largeTitle" role="heading" isCentered>
        {gameStrings.getReady}
      </AppText>
      <KeycapNumber
        value={remainingSeconds}
        label={String(remainingSeconds)}
        testID="game-count-in-number"
      />
    </>
  );
}
