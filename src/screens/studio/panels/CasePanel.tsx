import type { ReactElement } from 'react';
import { KeyboardThumbnail } from '../../../components/keyboard/KeyboardThumbnail';
import { CASE_TYPES } from '../../../domain/design';
import { resizeKeyboard } from '../../../domain/designEdits';
import { useRuntime } from '../../../hooks/useRuntime';
import { caseNames } from '../../../localization/design';
import { casePanelStrings, studioStrings } from '../../../localization/studio';
import { OptionGrid } from '../parts/OptionGrid';
import { OptionTile } from '../parts/OptionTile';
import { PanelHint } from '../parts/PanelHint';
import { SizePicker } from '../parts/SizePicker';
import { type PanelProps, SWATCH_SIZE } from './panelProps';

export function CasePanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  // One key leaves the most room for the case.
  const singleKeyDesign = { ...design, ...resizeKeyboard(design, 1) };
  return (
    <>
      <OptionGrid label={studioStrings.tabs.case} minCellWidth={80}>
        {CASE_TYPES.map(caseType => (
          <OptionTile
            key={caseType}
            label={caseNames[caseType]}
            isSelected={caseType === design.caseType}
            onPress={() => studio.editDesign({ caseType })}
            testID={`studio-case-option-${caseType}`}
          >
            <KeyboardThumbnail
              design={{ ...singleKeyDesign, caseType }}
              width={SWATCH_SIZE}
              height={SWATCH_SIZE}
            />
          </OptionTile>
        ))}
      </OptionGrid>
      <PanelHint text={casePanelStrings.descriptions[design.caseType]} />
      <SizePicker design={design} testID="studio-size-option" />
    </>
  );
}
