import type { ReactElement } from 'react';
import { FittedKeycap } from '../../../components/keyboard/FittedKeycap';
import { MATERIALS } from '../../../domain/design';
import { useRuntime } from '../../../hooks/useRuntime';
import { materialNames } from '../../../localization/design';
import {
  materialDescriptions,
  studioStrings,
} from '../../../localization/studio';
import { OptionGrid } from '../parts/OptionGrid';
import { OptionTile } from '../parts/OptionTile';
import { PanelHint } from '../parts/PanelHint';
import { getKeycapProps, type PanelProps } from './panelProps';

const MIN_SWATCH_SIZE = 48;

export function MaterialPanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  return (
    <>
      <OptionGrid
        label={studioStrings.tabs.material}
        minCellWidth={68}
        maxColumnCount={4}
        isStretched
      >
        {MATERIALS.map(material => (
          <OptionTile
            key={material}
            label={materialNames[material]}
            isSelected={material === design.material}
            onPress={() => studio.editDesign({ material })}
            testID={`studio-material-option-${material}`}
          >
            <FittedKeycap
              {...getKeycapProps(design)}
              material={material}
              minSize={MIN_SWATCH_SIZE}
            />
          </OptionTile>
        ))}
      </OptionGrid>
      <PanelHint text={materialDescriptions[design.material]} />
    </>
  );
}
