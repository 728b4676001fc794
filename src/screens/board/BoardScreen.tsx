import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function BoardScreen(): ReactElement {
  return <ScrollScreen title="Board" testID="board-screen" />;
}
