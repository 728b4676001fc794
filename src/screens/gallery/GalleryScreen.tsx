import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function GalleryScreen(): ReactElement {
  return <ScrollScreen title="Gallery" testID="gallery-screen" />;
}
