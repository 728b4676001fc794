import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function HomeScreen(): ReactElement {
  return <ScrollScreen title="Home" testID="home-screen" />;
}
