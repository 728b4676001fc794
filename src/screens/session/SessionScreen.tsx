import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function SessionScreen(): ReactElement {
  return <ScrollScreen title="Session" testID="session-screen" />;
}
