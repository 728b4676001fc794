import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { Material } from '../../domain/design';
import { KEY_UNITS } from '../../domain/keyboardLayout';
import { EMPTY_LEGEND, type Legend } from '../../domain/legend';
import { CAP_LAYER_FACTORIES } from './artwork/capLayers';
import { createCapShape } from './artwork/capShape';
import { LayerGroup } from './artwork/LayerGroup';
import { KeyLegend } from './KeyLegend';

export interface CapFaceProps {
  /** Side of the square key cell, in dp. */
  size: number;
  color: string;
  material: Material;
  heightMm: number;
  legend?: Legend;
}

export const KEY_VIEW_BOX = `0 0 ${KEY_UNITS} ${KEY_UNITS}`;

/** A cap and its legend at full detail, without a shadow. */
export const CapFace = memo(function CapFaceView({
  size,
  color,
  material,
  heightMm,
  legend = EMPTY_LEGEND,
}: CapFaceProps): ReactElement {
  const shape = createCapShape(material, heightMm);
  return (
    <>
      <Svg width={size} height={size} viewBox={KEY_VIEW_BOX}>
        <LayerGroup
          layers={CAP_LAYER_FACTORIES[material](shape, true)}
          color={color}
        />
      </Svg>
      <KeyLegend
        legend={legend}
        capColor={color}
        material={material}
        face={shape.top}
        keySize={size}
      />
    </>
  );
});
