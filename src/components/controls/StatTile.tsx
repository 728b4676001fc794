import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { spacing } from '../../styles/tokens';
import { Card } from './Card';
import { RowContent } from './RowContent';

interface StatTileProps {
  icon: IconName;
  accent: Accent;
  value: string;
  label: string;
  testID?: string;
}

/** One figure with its label. Tiles share a row equally. */
export function StatTile({
  icon,
  accent,
  value,
  label,
  testID,
}: StatTileProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      testID={testID}
      style={styles.tile}
    >
      <RowContent
        icon={icon}
        accent={accent}
        title={value}
        description={label}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'center', padding: spacing.md },
});
