import { type ReactElement, useState } from 'react';
import { SegmentedRow } from '../../../components/controls/SegmentedRow';
import { setKeyLegend } from '../../../domain/designEdits';
import { getActiveKey } from '../../../domain/keySelection';
import { EMPTY_LEGEND, type Legend } from '../../../domain/legend';
import { useRuntime } from '../../../hooks/useRuntime';
import { legendPanelStrings as strings } from '../../../localization/studio';
import { IconPicker } from '../parts/IconPicker';
import { KeyStepper } from '../parts/KeyStepper';
import { LegendField } from '../parts/LegendField';
import { PanelHint } from '../parts/PanelHint';
import type { PanelProps } from './panelProps';

const LEGEND_TYPES = ['none', 'letter', 'word', 'icon'] as const;

export function LegendsPanel({
  design,
  selection,
  onSelectionChange,
}: PanelProps): ReactElement {
  const { studio } = useRuntime();
  const keyIndex = getActiveKey(selection, design.size);
  const legend = design.legends[keyIndex] ?? EMPTY_LEGEND;

  // A blank key keeps the chosen editor open, so that a run of blank keys is quick to fill.
  const [editor, setEditor] = useState({ legend, type: legend.type });
  if (editor.legend !== legend) {
    const type = legend.type === 'none' ? editor.type : legend.type;
    setEditor({ legend, type });
  }

  function applyLegend(newLegend: Legend, groupKey?: string): void {
    studio.editDesign(setKeyLegend(design, keyIndex, newLegend), groupKey);
  }

  function chooseType(type: Legend['type']): void {
    setEditor({ legend, type });
    if (type === 'none') {
      applyLegend(EMPTY_LEGEND);
    }
  }

  function stepKey(offset: number): void {
    const nextIndex = (keyIndex + offset + design.size) % design.size;
    onSelectionChange({ ...selection, keyIndices: [nextIndex] });
  }

  return (
    <>
      <KeyStepper design={design} keyIndex={keyIndex} onStep={stepKey} />
      <SegmentedRow
        label={strings.typeLabel}
        values={LEGEND_TYPES}
        selectedValue={editor.type}
        formatValue={type => strings.types[type]}
        onChange={chooseType}
        testID="studio-legend-option"
      />
      {editor.type === 'none' && <PanelHint text={strings.noneHint} />}
      {(editor.type === 'letter' || editor.type === 'word') && (
        <LegendField
          type={editor.type}
          keyIndex={keyIndex}
          legend={legend}
          onChange={newLegend => applyLegend(newLegend, `legend/${keyIndex}`)}
        />
      )}
      {editor.type === 'icon' && (
        <IconPicker legend={legend} onChange={applyLegend} />
      )}
    </>
  );
}
