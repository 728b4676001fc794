import type { ReactElement } from 'react';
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
    <Card testID={testID}>
      <RowContent {...content} />
    </Card>
  );
}
