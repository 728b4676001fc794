import { type ReactElement, useEffect, useState } from 'react';
import { Notice } from '../../components/controls/Notice';
import { useServices } from '../../hooks/useRuntime';
import { rankingStrings } from '../../localization/ranking';

const AGE_UPDATE_INTERVAL_MS = 5_000;

interface OfflineBannerProps {
  /** When the visible leaderboard was fetched, if there is one. */
  fetchedAt: string | undefined;
}

export function OfflineBanner({ fetchedAt }: OfflineBannerProps): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getDate());

  useEffect(() => {
    const timer = setInterval(
      () => setNow(clock.getDate()),
      AGE_UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock]);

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
