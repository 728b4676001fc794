import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function RecordsScreen(): ReactElement {
  return <ScrollScreen title="Records" testID="records-screen" />;
}
