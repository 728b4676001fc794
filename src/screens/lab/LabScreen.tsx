import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function LabScreen(): ReactElement {
  return <ScrollScreen title="Lab" testID="lab-screen" />;
}
