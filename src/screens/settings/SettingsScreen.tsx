import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/controls/ScrollScreen';

export function SettingsScreen(): ReactElement {
  return <ScrollScreen title="Settings" testID="settings-screen" />;
}
