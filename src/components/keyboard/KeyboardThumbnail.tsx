import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import {
  fitKeyboard,
  getKeyOrigin,
  KEY_UNITS,
} from '../../domain/keyboardLayout';
import { EMPTY_LEGEND } from '../../domain/legend';
import { CAP_LAYER_FACTORIES } from './artwork/capLayers';
import { createCapShape } from './artwork/capShape';
import { LayerGroup } from './artwork/LayerGroup';
import type { KeyboardAppearance } from './keyboardAppearance';
import { KeyboardCase } from './KeyboardCase';
import { KeyLegend } from './KeyLegend';
import { StaticLedLayer } from './StaticLedLayer';

interface KeyboardThumbnailProps {
  design: KeyboardAppearance;
  width: number;
  height: number;
}

/** Below this key size, in dp, a cap's texture is invisible. */
const MIN_DETAILED_KEY_SIZE = 48;
/** Below this key size, in dp, a legend is illegible. */
const MIN_LEGEND_KEY_SIZE = 11;

/**
 * A static, decorative keyboard, as large as fits `width` by `height` and
 * centred in that box. Its shadow extends beyond the box. All keys share one
 * cap definition, so a key costs one SVG node, its legend and its LED.
 */
export const KeyboardThumbnail = memo(function KeyboardThumbnailView({
  design,
  width,
  height,
}: KeyboardThumbnailProps): ReactElement {
  const { material, capColors, legends } = design;
  const layout = fitKeyboard(design.size, { width, height });
  const { keySize, columnCount, rowCount, gridInset } = layout;
  const shape = createCapShape(material, design.heightMm);
  const layers = CAP_LAYER_FACTORIES[material](
    shape,
    keySize >= MIN_DETAILED_KEY_SIZE,
  );
  const unitLayout = { ...layout, keySize: KEY_UNITS, gridInset: 0 };
  const instances = capColors.map((color, keyIndex) => ({
    ...getKeyOrigin(unitLayout, keyIndex),
    color,
  }));

  return (
    <View aria-hidden style={[styles.box, { width, height }]}>
      <View style={{ width: layout.width, height: layout.height }}>
        <KeyboardCase
          caseType={design.caseType}
          size={design.size}
          width={layout.width}
        />
        <StaticLedLayer led={design.led} layout={layout} />
        <View style={{ left: gridInset, top: gridInset }}>
          <Svg
            width={columnCount * keySize}
            height={rowCount * keySize}
            viewBox={`0 0 ${columnCount * KEY_UNITS} ${rowCount * KEY_UNITS}`}
          >
            <LayerGroup layers={layers} instances={instances} />
          </Svg>
        </View>
        {keySize >= MIN_LEGEND_KEY_SIZE &&
          capColors.map((color, keyIndex) => (
            <KeyLegend
              key={keyIndex}
              legend={legends[keyIndex] ?? EMPTY_LEGEND}
              capColor={color}
              material={material}
              face={shape.top}
              keySize={keySize}
              origin={getKeyOrigin(layout, keyIndex)}
            />
          ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
