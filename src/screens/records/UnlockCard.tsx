import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { ProgressBar } from '../../components/controls/ProgressBar';
import { RowContent } from '../../components/controls/RowContent';
import { DesignTileList } from '../../components/designs/DesignTileList';
import { CATALOG } from '../../data/catalog';
import { UNLOCK_THRESHOLDS, type UnlockThreshold } from '../../domain/design';
import { listDesignsAtThreshold } from '../../domain/unlocking';
import { useRuntime } from '../../hooks/useRuntime';
import { useStoreWhileFocused } from '../../hooks/useStoreWhileFocused';
import { formatCount } from '../../localization/format';
import { recordsStrings } from '../../localization/records';
import { radii, spacing } from '../../styles/tokens';

const CARD_PADDING = { paddingLeft: spacing.lg, paddingRight: spacing.lg };

interface NextUnlockProps {
  lifetimeTaps: number;
  threshold: UnlockThreshold;
}

function NextUnlock({
  lifetimeTaps,
  threshold,
}: NextUnlockProps): ReactElement {
  const designs = listDesignsAtThreshold(CATALOG, threshold);
  return (
    <>
      <ProgressBar
        progress={lifetimeTaps / threshold}
        style={styles.progress}
      />
      <AppText variant="caption" color="secondaryText">
        {recordsStrings.formatNextUnlock(
          threshold - lifetimeTaps,
          designs.length,
        )}
      </AppText>
      <DesignTileList
        designs={designs}
        parentPadding={CARD_PADDING}
        testID="records-unlock"
      />
    </>
  );
}

/** The lifetime taps, and the designs that unlock next. */
export function UnlockCard(): ReactElement {
  const lifetimeTaps = useStoreWhileFocused(
    useRuntime().tapCounter.flushedStore,
    totals => totals.lifetimeTaps,
  );
  const nextThreshold = UNLOCK_THRESHOLDS.find(
    threshold => threshold > lifetimeTaps,
  );
  return (
    <Card testID="records-unlock-card">
      <RowContent
        icon="lock-open-variant-outline"
        accent="indigo"
        title={recordsStrings.lifetime}
        description={nextThreshold ? undefined : recordsStrings.allUnlocked}
      >
        <AppText variant="heading" testID="records-lifetime-total">
          {formatCount(lifetimeTaps)}
        </AppText>
      </RowContent>
      {nextThreshold ? (
        <NextUnlock lifetimeTaps={lifetimeTaps} threshold={nextThreshold} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { height: 8, borderRadius: radii.round },
});
