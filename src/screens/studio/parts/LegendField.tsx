import type { ReactElement } from 'react';
import {
  parseTextLegend,
  type TextLegendType,
} from '../../../domain/designEdits';
import type { Legend } from '../../../domain/legend';
import { legendPanelStrings } from '../../../localization/studio';
import { PanelTextField } from './PanelTextField';
import { useTextEntry } from './useTextEntry';

interface LegendFieldProps {
  type: TextLegendType;
  keyIndex: number;
  legend: Legend;
  onChange: (legend: Legend) => void;
}

export function LegendField({
  type,
  keyIndex,
  legend,
  onChange,
}: LegendFieldProps): ReactElement {
  const storedText = legend.type === 'icon' ? '' : legend.value;
  const { text, setText } = useTextEntry(storedText, `${keyIndex}/${type}`);
  const isTooLong = parseTextLegend(type, text) === null;

  function handleChangeText(newText: string): void {
    const newLegend = parseTextLegend(type, newText);
    setText(newText, newLegend?.value ?? storedText);
    if (newLegend) {
      onChange(newLegend);
    }
  }

  return (
    <PanelTextField
      label={legendPanelStrings.types[type]}
      hint={legendPanelStrings.hints[type]}
      error={isTooLong ? legendPanelStrings.errors[type] : null}
      value={text}
      autoCapitalize={type === 'letter' ? 'sentences' : 'none'}
      returnKeyType="done"
      onChangeText={handleChangeText}
      testID="studio-legend-input"
    />
  );
}
