import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function RefreshScreen(): ReactElement {
  return <ScrollScreen title="Refresh" testID="refresh-screen" />;
}
