import type { ReactElement } from 'react';
import { AppText } from '../../../components/controls/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface PanelHintProps {
  text: string;
}

export function PanelHint({ text }: PanelHintProps): ReactElement {
  useAnnouncement(text);
  return (
    <AppText variant="caption" color="secondaryText">
      {text}
    </AppText>
  );
}
