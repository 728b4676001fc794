import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Led } from '../../../domain/design';
import type { KeyboardLayout } from '../../../domain/keyboardLayout';
import { createLedGlowStyle, getLedOpacity } from '../../keyboard/ledGlow';
import type { LedState } from './ledPatterns';

interface LedGridProps {
  led: Led;
  layout: KeyboardLayout;
  /** By key index. */
  states: DerivedValue<LedState[]>;
}

function LedGlow({
  led,
  layout,
  states,
  keyIndex,
}: LedGridProps & { keyIndex: number }): ReactElement {
  const { keySize } = layout;
  const maxOpacity = getLedOpacity(led.brightness);
  const animatedStyle = useAnimatedStyle(() => {
    // After a change of size, `states` can be shorter than the grid for one frame.
    const state = states.get()[keyIndex] ?? {
      intensity: 0,
      scale: 1,
      offset: 0,
    };
    return {
      opacity: state.intensity * maxOpacity,
      transform: [
        { translateX: state.offset * keySize },
        { translateY: (state.offset * keySize) / 2 },
        { scale: state.scale },
      ],
    };
  });
  return (
    <Animated.View
      testID="effects-led-view"
      style={[createLedGlowStyle(layout, keyIndex, led.color), animatedStyle]}
    />
  );
}

/** One glow per key, each following its entry of `states`. */
export function LedGrid(props: LedGridProps): ReactElement {
  const { columnCount, rowCount } = props.layout;
  return (
    <View style={styles.layer}>
      {Array.from({ length: columnCount * rowCount }, (_, keyIndex) => (
        <LedGlow key={keyIndex} {...props} keyIndex={keyIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
