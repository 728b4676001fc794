import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { RowContent } from '../../components/controls/RowContent';
import { CATALOG } from '../../data/catalog';
import { UNLOCK_THRESHOLDS } from '../../domain/design';
import { countDesignsAtThreshold } from '../../domain/unlocking';
import { useRuntime } from '../../hooks/useRuntime';
import { formatCount } from '../../localization/format';
import { recordsStrings } from '../../localization/records';

export function UnlockCard(): ReactElement {
  const lifetimeTaps = useStore(useRuntime().tapCounter.flushedStore, totals => totals.lifetimeTaps);
  const nextThreshold = UNLOCK_THRESHOLDS.find(threshold => threshold > lifetimeTaps);
  const description = nextThreshold
    ? recordsStrings.formatNextUnlock(nextThreshold - lifetimeTaps, countDesignsAtThreshold(CATALOG, nextThreshold))
    : recordsStrings.allUnlocked;
  return (
    <Card testID="records-unlock-card">
      <RowContent icon="lock-open-variant-outline" accent="indigo" title={recordsStrings.lifetime} description={description}>
        <AppText variant="heading" testID="records-lifetime-total">
          {formatCount(lifetimeTaps)}
        </AppText>
      </RowContent>
    </Card>
  );
}
