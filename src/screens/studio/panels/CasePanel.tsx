import type { ReactElement } from 'react';
import { CASE_TYPES } from '../../../domain/design';
import { useRuntime } from '../../../hooks/useRuntime';
import { caseNames } from '../../../localization/design';
import { casePanelStrings, studioStrings } from '../../../localization/studio';
import { CaseSwatch } from '../parts/CaseSwatch';
import { OptionGrid } from '../parts/OptionGrid';
import { OptionTile } from '../parts/OptionTile';
import { PanelHint } from '../parts/PanelHint';
import { SizePicker } from '../parts/SizePicker';
import type { PanelProps } from './panelProps';

export function CasePanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  return (
    <>
      <OptionGrid
        label={studioStrings.tabs.case}
        minCellWidth={84}
        maxColumnCount={3}
        isStretched
      >
        {CASE_TYPES.map(caseType => (
          <OptionTile
            key={caseType}
            label={caseNames[caseType]}
            isSelected={caseType === design.caseType}
            onPress={() => studio.editDesign({ caseType })}
            testID={`studio-case-option-${caseType}`}
          >
            <CaseSwatch design={design} caseType={caseType} />
          </OptionTile>
        ))}
      </OptionGrid>
      <PanelHint text={casePanelStrings.descriptions[design.caseType]} />
      <SizePicker design={design} testID="studio-size-option" />
    </>
  );
}
