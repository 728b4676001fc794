import type { ReactElement } from 'react';
import { Notice } from '../../../components/controls/Notice';
import { SliderRow } from '../../../components/controls/SliderRow';
import { getHapticIntensity } from '../../../domain/keyFeel';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { formatPercent } from '../../../localization/format';
import { vibrationPanelStrings as strings } from '../../../localization/studio';
import { OptionGrid } from '../parts/OptionGrid';
import { OptionTile } from '../parts/OptionTile';
import { PanelHint } from '../parts/PanelHint';
import { VibrationSwatch } from '../parts/VibrationSwatch';
import type { PanelProps } from './panelProps';

const PRESETS = [
  { id: 'off', vibration: 0 },
  { id: 'light', vibration: 35 },
  { id: 'firm', vibration: 70 },
  { id: 'full', vibration: 100 },
] as const;

function explainNoVibration(
  vibration: number,
  masterVibration: number,
): string {
  if (masterVibration === 0) {
    return strings.masterOff;
  }
  return vibration === 0 ? strings.off : strings.tooWeak;
}

export function VibrationPanel({ design }: PanelProps): ReactElement {
  const { studio, services } = useRuntime();
  const masterVibration = useSetting('masterVibration');

  function applyVibration(vibration: number, groupKey?: string): void {
    studio.editDesign({ vibration }, groupKey);
    services.haptics.playPulse(
      getHapticIntensity({ ...design, vibration }, masterVibration),
    );
  }

  return (
    <>
      <SliderRow
        title={strings.title}
        value={design.vibration}
        min={0}
        max={100}
        step={5}
        formatValue={formatPercent}
        onChange={vibration => applyVibration(vibration, 'vibration')}
        onChangeEnd={studio.closeEditGroup}
        testID="studio-vibration-slider"
      />
      <OptionGrid label={strings.presetsLabel} minCellWidth={64} isStretched>
        {PRESETS.map(({ id, vibration }) => (
          <OptionTile
            key={id}
            label={strings.presets[id]}
            isSelected={vibration === design.vibration}
            onPress={() => applyVibration(vibration)}
            testID={`studio-vibration-option-${id}`}
          >
            <VibrationSwatch vibration={vibration} />
          </OptionTile>
        ))}
      </OptionGrid>
      {getHapticIntensity(design, masterVibration) === 0 ? (
        <Notice
          icon="vibrate-off"
          message={explainNoVibration(design.vibration, masterVibration)}
          testID="studio-vibration-notice"
        />
      ) : (
        <PanelHint text={strings.hint} />
      )}
    </>
  );
}
