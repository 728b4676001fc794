import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { transmitsLight } from '../../domain/keyFeel';
import { createCapShape } from './artwork/capShape';
import { CapFace, KEY_VIEW_BOX, type CapFaceProps } from './CapFace';
import { createCapShadowStyle } from './capShadow';

interface KeycapProps extends Omit<CapFaceProps, 'heightMm'> {
  heightMm?: number;
}

const DEFAULT_HEIGHT_MM = 8;
/** Replaces the keyboard's plate behind a transparent cap. */
const BACKING_COLOR = '#6B6790';

/** One static, decorative keycap, for a swatch or the face of a button. */
export function Keycap({
  heightMm = DEFAULT_HEIGHT_MM,
  ...faceProps
}: KeycapProps): ReactElement {
  const { size, material } = faceProps;
  const shape = createCapShape(material, heightMm);
  return (
    <View aria-hidden style={[styles.keycap, { width: size, height: size }]}>
      <View style={createCapShadowStyle(shape, size)} />
      {transmitsLight(material) && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={size} height={size} viewBox={KEY_VIEW_BOX}>
            <Path d={shape.outlinePath} fill={BACKING_COLOR} />
          </Svg>
        </View>
      )}
      <View>
        <CapFace {...faceProps} heightMm={heightMm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keycap: { pointerEvents: 'none' },
});
