import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function StudioScreen(): ReactElement {
  return <ScrollScreen title="Studio" testID="studio-screen" />;
}
