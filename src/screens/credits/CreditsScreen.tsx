import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function CreditsScreen(): ReactElement {
  return <ScrollScreen title="Credits" testID="credits-screen" />;
}
