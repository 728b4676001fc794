import { type ReactElement, useEffect, useState } from 'react';
import { Notice } from '../../components/controls/Notice';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useRuntime';
import { rankingStrings } from '../../localization/ranking';

const AGE_UPDATE_INTERVAL_MS = 5_000;

interface OfflineBannerProps {
  /** When the visible leaderboard was fetched, if there is one. */
  fetchedAt: string | undefined;
}

export function OfflineBanner({ fetchedAt }: OfflineBannerProps): ReactElement {
  const { clock } = useServices();
  const isScreenActive = useIsScreenActive();
  const [now, setNow] = useState(() => clock.getDate());

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    const updateNow = (): void => setNow(clock.getDate());
    updateNow();
    const timer = setInterval(updateNow, AGE_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isScreenActive]);

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={
        fetchedAt
          ? rankingStrings.formatOffline(new Date(fetchedAt), now)
          : rankingStrings.offline
      }
      testID="ranking-offline-banner"
    />
  );
}
