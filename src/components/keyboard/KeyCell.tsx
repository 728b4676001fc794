import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { getKeyOrigin, type KeyboardLayout } from '../../domain/keyboardLayout';

interface KeyCellProps {
  layout: KeyboardLayout;
  keyIndex: number;
  label: string;
  testID: string;
  /** Called when a screen reader activates the key. Without it the key is decorative. */
  onActivate?: (keyIndex: number) => void;
  children: ReactNode;
}

/** TalkBack sends this action. VoiceOver calls `onAccessibilityTap` instead. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Positions one key and exposes it to screen readers. Touches go to the keyboard's gesture. */
export function KeyCell({
  layout,
  keyIndex,
  label,
  testID,
  onActivate,
  children,
}: KeyCellProps): ReactElement {
  const { x, y } = getKeyOrigin(layout, keyIndex);
  const accessibilityProps: ViewProps = onActivate
    ? {
        accessible: true,
        role: 'button',
        'aria-label': label,
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: () => onActivate(keyIndex),
        onAccessibilityTap: () => onActivate(keyIndex),
      }
    : { 'aria-hidden': true };
  return (
    <View
      {...accessibilityProps}
      testID={testID}
      style={[styles.cell, { left: x, top: y, width: layout.keySize }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
});
