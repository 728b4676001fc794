import type { ReactElement } from 'react';
import { AppText } from '../../../components/controls/AppText';

interface PanelHintProps {
  text: string;
}

export function PanelHint({ text }: PanelHintProps): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" aria-live="polite">
      {text}
    </AppText>
  );
}
