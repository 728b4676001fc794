import type { ReactElement } from 'react';
import { SwitchPicker } from '../../../components/switches/SwitchPicker';
import { getSoundBank } from '../../../data/soundBanks';
import { useRuntime } from '../../../hooks/useRuntime';
import { switchPanelStrings } from '../../../localization/studio';
import { PanelHint } from '../parts/PanelHint';
import type { PanelProps } from './panelProps';

export function SwitchPanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  return (
    <>
      <PanelHint
        text={switchPanelStrings.formatHint(
          getSoundBank(design.switchBankId).switchName,
        )}
      />
      <SwitchPicker
        selectedBankId={design.switchBankId}
        onSelect={switchBankId => studio.editDesign({ switchBankId })}
        testID="studio-switch-option"
      />
    </>
  );
}
