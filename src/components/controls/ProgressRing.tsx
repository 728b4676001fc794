import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../styles/theme';

interface ProgressRingProps {
  /** Clamped to 0..1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: string;
  trackColor?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

/** Decorative: adjacent text must state the progress. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor ?? colors.fill} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={color ?? colors.primary}
              strokeLinecap="round"
              strokeDasharray={[
                circumference * Math.min(progress, 1),
                circumference,
              ]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }],
  },
});
