import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function GameScreen(): ReactElement {
  return <ScrollScreen title="Game" testID="game-screen" />;
}
