import { useId, type ReactElement } from 'react';
import {
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
  Use,
} from 'react-native-svg';
import type { Point } from '../../../domain/keyboardLayout';
import type { Gradient, Layer, Paint } from './layers';

/** One copy of the layers, offset by `x` and `y`. */
export interface LayerInstance extends Point {
  /** Inherited by layers that have no `fill`. */
  color: string;
}

interface LayerGroupProps {
  layers: readonly Layer[];
  /** Each entry costs one SVG node. When omitted, the layers are drawn once, at the origin. */
  instances?: readonly LayerInstance[];
  /** Inherited by layers that have no `fill`, when `instances` is omitted. */
  color?: string;
}

function isGradient(paint: Paint | undefined): paint is Gradient {
  return typeof paint === 'object';
}

function renderGradient(gradient: Gradient, id: string): ReactElement {
  const { type, stops, ...coordinates } = gradient;
  const Element = type === 'linear' ? LinearGradient : RadialGradient;
  return (
    <Element key={id} id={id} gradientUnits="userSpaceOnUse" {...coordinates}>
      {stops.map(([offset, color, opacity], stopIndex) => (
        <Stop
          key={stopIndex}
          offset={offset}
          stopColor={color}
          stopOpacity={opacity}
        />
      ))}
    </Element>
  );
}

/** Renders `layers`, back to front, inside an `Svg`. */
export function LayerGroup({
  layers,
  instances,
  color,
}: LayerGroupProps): ReactElement {
  // A browser resolves SVG ids across the whole document, hidden screens included.
  const groupId = useId();
  const gradients = layers
    .flatMap(({ fill, stroke }) => [fill, stroke])
    .filter(isGradient);

  function getGradientId(gradient: Gradient): string {
    return `${groupId}-${gradients.indexOf(gradient)}`;
  }

  function resolvePaint(paint: Paint | undefined): string | undefined {
    return isGradient(paint) ? `url(#${getGradientId(paint)})` : paint;
  }

  const paths = layers.map(({ path, fill, stroke, ...rest }, layerIndex) => (
    <Path
      key={layerIndex}
      d={path}
      fill={resolvePaint(fill)}
      fillRule="evenodd"
      fillOpacity={rest.opacity}
      stroke={resolvePaint(stroke)}
      strokeWidth={rest.strokeWidth}
      strokeOpacity={rest.opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));

  return (
    <>
      <Defs>
        {gradients.map(gradient =>
          renderGradient(gradient, getGradientId(gradient)),
        )}
        {instances && <G id={groupId}>{paths}</G>}
      </Defs>
      {instances ? (
        instances.map((instance, instanceIndex) => (
          <Use
            key={instanceIndex}
            href={`#${groupId}`}
            x={instance.x}
            y={instance.y}
            fill={instance.color}
          />
        ))
      ) : (
        <G fill={color}>{paths}</G>
      )}
    </>
  );
}
