import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { KEY_UNITS } from '../../domain/keyboardLayout';
import { getKeyTravel } from '../../domain/keyFeel';
import { createCapShape, type CapShape } from './artwork/capShape';
import { CapFace, type CapFaceProps } from './CapFace';
import { createCapShadowStyle } from './capShadow';

interface KeyProps extends CapFaceProps {
  /** 0 at rest, 1 fully down. */
  progress: SharedValue<number>;
  /** Drawn over the cap, and moves with it. */
  children?: ReactNode;
}

/** The shrink and the shade make a press obvious at 1 mm, where the travel is 0.4 dp. */
const PRESSED_SHRINK = 0.07;
const PRESSED_SHADE_OPACITY = 0.2;

/** Shrinking towards the base reads as sinking into the plate. */
export const CAP_TRANSFORM_ORIGIN = '50% 75%';

export function getCapTransform(
  progress: number,
  travel: number,
): [{ translateY: number }, { scale: number }] {
  'worklet';
  return [
    { translateY: progress * travel },
    { scale: 1 - progress * PRESSED_SHRINK },
  ];
}

/** Style of a view that covers exactly the top face of a cap. */
export function createCapTopStyle(
  { top }: CapShape,
  keySize: number,
): ViewStyle {
  const scale = keySize / KEY_UNITS;
  return {
    position: 'absolute',
    left: top.x * scale,
    top: top.y * scale,
    width: top.width * scale,
    height: top.height * scale,
    borderRadius: top.radius * scale,
  };
}

/** A cap that follows `progress` with transforms and opacity only. */
export const Key = memo(function KeyView({
  progress,
  children,
  ...faceProps
}: KeyProps): ReactElement {
  const { size, material, heightMm } = faceProps;
  const shape = createCapShape(material, heightMm);
  const travel = getKeyTravel(heightMm);

  const shadowStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.max(0, progress.get()),
  }));
  const capStyle = useAnimatedStyle(() => ({
    transform: getCapTransform(progress.get(), travel),
  }));
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, progress.get()) * PRESSED_SHADE_OPACITY,
  }));

  return (
    <View style={[styles.key, { width: size, height: size }]}>
      <Animated.View style={[createCapShadowStyle(shape, size), shadowStyle]} />
      <Animated.View testID="keyboard-cap-view" style={[styles.cap, capStyle]}>
        <CapFace {...faceProps} />
        <Animated.View
          style={[styles.shade, createCapTopStyle(shape, size), shadeStyle]}
        />
        {children}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  key: { pointerEvents: 'none' },
  cap: { flex: 1, transformOrigin: CAP_TRANSFORM_ORIGIN },
  shade: { backgroundColor: '#1D0F33' },
});
