import { useState } from 'react';

interface TextEntry {
  text: string;
  /** Records `text` as typed, together with the stored value that results from it. */
  setText(text: string, resultingValue: string): void;
}

/**
 * The text of a field that edits `storedValue` live. Text stays as typed, valid or
 * not, until `storedValue` changes for another reason, such as undo, or `fieldKey` does.
 */
export function useTextEntry(storedValue: string, fieldKey = ''): TextEntry {
  const storedEntry = { text: storedValue, value: storedValue, fieldKey };
  const [entry, setEntry] = useState(storedEntry);
  if (entry.value !== storedValue || entry.fieldKey !== fieldKey) {
    setEntry(storedEntry);
  }
  return {
    text: entry.text,
    setText: (text, value) => setEntry({ text, value, fieldKey }),
  };
}
