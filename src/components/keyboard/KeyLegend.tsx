import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import type { Material } from '../../domain/design';
import { KEY_UNITS, type Point } from '../../domain/keyboardLayout';
import { transmitsLight } from '../../domain/keyFeel';
import type { Legend } from '../../domain/legend';
import { fontFamilies } from '../../styles/typography';
import type { RoundedRect } from './artwork/layers';
import { getLegendColor } from './legendColor';
import { fitLegend } from './legendFit';

interface KeyLegendProps {
  legend: Legend;
  capColor: string;
  material: Material;
  /** The cap's top face, in artwork units. */
  face: RoundedRect;
  keySize: number;
  /** Position of the key cell in the parent view. */
  origin?: Point;
}

/** Font sizes, in artwork units. */
const MAX_FONT_UNITS = { letter: 31, word: 19, icon: 36 } as const;
const FACE_PADDING_UNITS = 4;
const LINE_HEIGHT_RATIO = 1.3;

/** One text node, centred on the cap's top face. It is artwork, so it ignores the system font scale. */
export function KeyLegend({
  legend,
  capColor,
  material,
  face,
  keySize,
  origin = { x: 0, y: 0 },
}: KeyLegendProps): ReactElement | null {
  if (legend.type === 'none') {
    return null;
  }
  const scale = keySize / KEY_UNITS;
  const maxFontSize = MAX_FONT_UNITS[legend.type] * scale;
  const centerY = origin.y + (face.y + face.height / 2) * scale;

  function createTextStyle(fontSize: number, lineCount: number): TextStyle {
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    return {
      left: origin.x,
      top: centerY - (lineHeight * lineCount) / 2,
      width: keySize,
      fontSize,
      lineHeight,
      color: getLegendColor(capColor, material),
      ...(transmitsLight(material) && {
        textShadowColor: 'rgba(20, 10, 40, 0.7)',
        textShadowOffset: { width: 0, height: scale },
        textShadowRadius: 4 * scale,
      }),
    };
  }

  if (legend.type === 'icon') {
    return (
      <MaterialDesignIcons
        aria-hidden
        name={legend.value}
        style={[styles.legend, createTextStyle(maxFontSize, 1)]}
      />
    );
  }
  const maxWidth = (face.width - 2 * FACE_PADDING_UNITS) * scale;
  const { lines, fontSize } = fitLegend(legend.value, maxWidth, maxFontSize);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.legend,
        styles.text,
        createTextStyle(fontSize, lines.length),
      ]}
    >
      {lines.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    textAlign: 'center',
    includeFontPadding: false,
  },
  text: { fontFamily: fontFamilies.bold },
});
