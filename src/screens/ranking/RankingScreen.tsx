import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function RankingScreen(): ReactElement {
  return <ScrollScreen title="Ranking" testID="ranking-screen" />;
}
