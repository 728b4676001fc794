import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/controls/Card';
import {
  RowContent,
  type RowContentProps,
} from '../../components/controls/RowContent';

interface EmptyDesignRowProps extends RowContentProps {
  testID: string;
}

export function EmptyDesignRow({
  testID,
  ...content
}: EmptyDesignRowProps): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <RowContent {...content} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two cards share a row where each gets this width.
  card: { flexGrow: 1, flexBasis: 280 },
});
