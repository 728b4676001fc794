import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function PlayScreen(): ReactElement {
  return <ScrollScreen title="Play" testID="play-screen" />;
}
