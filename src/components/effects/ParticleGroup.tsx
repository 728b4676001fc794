import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { AnimationSlot } from './animationPool';
import type {
  BurstDefinition,
  Emission,
  SpriteOptions,
} from './bursts/particle';

interface ParticleGroupProps extends Omit<SpriteOptions, 'particleIndex'> {
  definition: BurstDefinition;
  slot: AnimationSlot<Emission>;
}

interface ParticleProps extends ParticleGroupProps {
  particleIndex: number;
}

function Particle({
  definition,
  slot,
  ...spriteOptions
}: ParticleProps): ReactElement {
  const { getPose, durationMs, particleCount } = definition;
  const { particleIndex, scale } = spriteOptions;
  const { width, height, element } = definition.createSprite(spriteOptions);

  const poseStyle = useAnimatedStyle(() => {
    const progress = slot.progress.get();
    const emission = slot.parameters.get();
    const pose = getPose({
      emission,
      particleIndex,
      seed: emission.seed * particleCount + particleIndex,
      progress,
      seconds: (progress * durationMs) / 1000,
    });
    return {
      opacity: pose.opacity,
      transform: [
        { translateX: emission.origin.x + pose.x * scale - width / 2 },
        { translateY: emission.origin.y + pose.y * scale - height / 2 },
        { rotate: `${pose.rotation.toFixed(3)}rad` },
        { scaleX: pose.scaleX },
        { scaleY: pose.scaleY },
      ],
    };
  });

  return (
    <Animated.View
      testID="effects-particle-view"
      style={[styles.particle, poseStyle]}
    >
      {element}
    </Animated.View>
  );
}

/** The particles of one burst. They are invisible while `slot` is idle. */
export const ParticleGroup = memo(function ParticleGroupView(
  props: ParticleGroupProps,
): ReactElement[] {
  return Array.from(
    { length: props.definition.particleCount },
    (_, particleIndex) => (
      <Particle key={particleIndex} {...props} particleIndex={particleIndex} />
    ),
  );
});

const styles = StyleSheet.create({
  particle: { position: 'absolute', left: 0, top: 0 },
});
