import type { ReactElement } from 'react';
import { SliderRow } from '../../../components/controls/SliderRow';
import { MAX_HEIGHT_MM, MIN_HEIGHT_MM } from '../../../domain/design';
import { useRuntime } from '../../../hooks/useRuntime';
import { heightPanelStrings as strings } from '../../../localization/studio';
import { HeightSwatch } from '../parts/HeightSwatch';
import { OptionGrid } from '../parts/OptionGrid';
import { OptionTile } from '../parts/OptionTile';
import { PanelHint } from '../parts/PanelHint';
import { getKeycapProps, type PanelProps } from './panelProps';

const PRESETS = [
  { id: 'flat', heightMm: 2 },
  { id: 'low', heightMm: 5 },
  { id: 'classic', heightMm: 8 },
  { id: 'tall', heightMm: 12 },
] as const;

export function HeightPanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  return (
    <>
      <SliderRow
        title={strings.title}
        value={design.heightMm}
        min={MIN_HEIGHT_MM}
        max={MAX_HEIGHT_MM}
        step={0.5}
        formatValue={strings.formatHeight}
        onChange={heightMm => studio.editDesign({ heightMm }, 'height')}
        onChangeEnd={studio.closeEditGroup}
        testID="studio-height-slider"
      />
      <OptionGrid label={strings.presetsLabel} minCellWidth={64} isStretched>
        {PRESETS.map(({ id, heightMm }) => (
          <OptionTile
            key={id}
            label={strings.presets[id]}
            isSelected={heightMm === design.heightMm}
            onPress={() => studio.editDesign({ heightMm })}
            testID={`studio-height-option-${id}`}
          >
            <HeightSwatch
              heightMm={heightMm}
              color={getKeycapProps(design).color}
            />
          </OptionTile>
        ))}
      </OptionGrid>
      <PanelHint text={strings.hint} />
    </>
  );
}
