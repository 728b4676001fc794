import { colord } from 'colord';
import { useId, type ReactElement } from 'react';
import {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type { Gradient, Layer } from './drawing/layers';

interface SceneLayerProps {
  layer: Layer;
}

function renderGradient(
  id: string,
  { direction, colors }: Gradient,
): ReactElement {
  // Native gradients ignore the alpha channel of `stopColor`, so it goes in `stopOpacity`.
  const stops = colors.map((color, index) => (
    <Stop
      key={index}
      offset={index / (colors.length - 1)}
      stopColor={colord(color).alpha(1).toHex()}
      stopOpacity={colord(color).alpha()}
    />
  ));
  if (direction === 'radial') {
    return <RadialGradient id={id}>{stops}</RadialGradient>;
  }
  return (
    <LinearGradient
      id={id}
      x2={direction === 'vertical' ? '0%' : '100%'}
      y2={direction === 'horizontal' ? '0%' : '100%'}
    >
      {stops}
    </LinearGradient>
  );
}

export function SceneLayer({ layer }: SceneLayerProps): ReactElement {
  const { path, paint, strokeWidth } = layer;
  const gradientId = useId();
  const isSolid = typeof paint === 'string';
  const brush = isSolid ? paint : `url(#${gradientId})`;
  return (
    <>
      {!isSolid && <Defs>{renderGradient(gradientId, paint)}</Defs>}
      {strokeWidth === undefined ? (
        <Path d={path} fill={brush} />
      ) : (
        <Path
          d={path}
          fill="none"
          stroke={brush}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
