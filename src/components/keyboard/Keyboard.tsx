import { useMemo, useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { fitKeyboard, type Size } from '../../domain/keyboardLayout';
import type { TrackedPointer } from '../../domain/pointerTracker';
import { KeyboardBody, type KeyboardOptions } from './KeyboardBody';
import { useKeyMotion } from './keyMotion';
import { useKeyboardHandle, type KeyboardHandle } from './useKeyboardHandle';

export interface KeyboardProps extends KeyboardOptions {
  ref?: Ref<KeyboardHandle>;
  /** Sizes the container, which otherwise fills its parent. Use margins, not padding. */
  style?: StyleProp<ViewStyle>;
}

/**
 * A silent, animated keyboard, as large as fits its container and centred in
 * it. A press renders nothing. `PlayableKeyboard` adds sound and haptics.
 * Effects overflow the container: see `KeyboardEffects`.
 */
export function Keyboard({
  ref,
  style,
  ...options
}: KeyboardProps): ReactElement {
  const { size } = options.design;
  const [box, setBox] = useState<Size>({ width: 0, height: 0 });
  const layout = useMemo(() => fitKeyboard(size, box), [size, box]);
  const motion = useKeyMotion();
  const pointers = useSharedValue<TrackedPointer[]>([]);
  useKeyboardHandle(ref, motion, pointers);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can measure 0; keeping the keys mounted makes the return instant.
    const isVisible = width > 0 && height > 0;
    if (isVisible && (width !== box.width || height !== box.height)) {
      setBox({ width, height });
    }
  }

  return (
    <View
      testID={`${options.testArea}-keyboard`}
      onLayout={handleLayout}
      style={[styles.container, style]}
    >
      <View style={[StyleSheet.absoluteFill, styles.stage]}>
        {layout.keySize > 0 && (
          <KeyboardBody
            {...options}
            box={box}
            layout={layout}
            motion={motion}
            pointers={pointers}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  // Absolute, so that the keyboard's size never feeds back into the container's.
  stage: { alignItems: 'center', justifyContent: 'center' },
});
