import { type ReactElement, useState } from 'react';
import { parseHexColor } from '../../../domain/designEdits';
import { colorPanelStrings } from '../../../localization/studio';
import { PanelTextField } from './PanelTextField';
import { useTextEntry } from './useTextEntry';

interface HexFieldProps {
  color: string;
  onChange: (color: string) => void;
}

/** Text that more digits could make valid. It is an error only once typing has ended. */
const INCOMPLETE_HEX_PATTERN = /^\s*#?[0-9a-f]{0,5}$/i;

export function HexField({ color, onChange }: HexFieldProps): ReactElement {
  const { text, setText } = useTextEntry(color);
  const [isTyping, setIsTyping] = useState(false);
  const isAcceptable =
    parseHexColor(text) !== null ||
    (isTyping && INCOMPLETE_HEX_PATTERN.test(text));

  function handleChangeText(newText: string): void {
    const newColor = parseHexColor(newText);
    setIsTyping(true);
    setText(newText, newColor ?? color);
    if (newColor) {
      onChange(newColor);
    }
  }

  return (
    <PanelTextField
      label={colorPanelStrings.hex}
      value={text}
      error={isAcceptable ? null : colorPanelStrings.hexError}
      autoCapitalize="characters"
      keyboardType="ascii-capable"
      returnKeyType="done"
      onChangeText={handleChangeText}
      onBlur={() => setIsTyping(false)}
      testID="studio-hex-input"
    />
  );
}
