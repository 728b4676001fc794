import type { ReactElement } from 'react';
import { Keycap } from '../../../components/keyboard/Keycap';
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

export function MaterialPanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  return (
    <>
      <OptionGrid label={studioStrings.tabs.material} minCellWidth={68}>
        {MATERIALS.map(material => (
          <OptionTile
            key={material}
            label={materialNames[material]}
            isSelected={material === design.material}
            onPress={() => studio.editDesign({ material })}
            testID={`studio-material-option-${material}`}
          >
            <Keycap {...getKeycapProps(design)} material={material} />
          </OptionTile>
        ))}
      </OptionGrid>
      <PanelHint text={materialDescriptions[design.material]} />
    </>
  );
}
