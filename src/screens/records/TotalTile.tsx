import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { formatCount } from '../../localization/format';
import { recordsStrings } from '../../localization/records';
import { spacing } from '../../styles/tokens';

interface TotalTileProps {
  label: string;
  taps: number;
  testID: string;
}

export function TotalTile({
  label,
  taps,
  testID,
}: TotalTileProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${recordsStrings.formatTaps(taps)}`}
      style={styles.tile}
    >
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title" testID={testID} style={styles.count}>
        {formatCount(taps)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A tile grows with its figure, and wraps to the next row rather than clip it.
  tile: { flexGrow: 1, minWidth: '30%', gap: 0, padding: spacing.md },
  count: { fontVariant: ['tabular-nums'] },
});
