import { colord } from 'colord';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useColors } from '../../../styles/theme';
import { SwatchDrawing } from './SwatchDrawing';

interface HeightSwatchProps {
  heightMm: number;
  color: string;
}

const UNITS_PER_MM = 4.8;
const CAP_BOTTOM = 64;
const CAP_LEFT = 10;
const CAP_RIGHT = 90;
/** Horizontal inset of each side per unit of height. */
const TAPER = 0.2;
const HOUSING_PATH = 'M17 86l7-14h52l7 14z';
const BASE_PATH = 'M12 85h76v4h-5v8h-66v-8h-5z';

/** A keycap on its switch, seen from the side. */
export function HeightSwatch({
  heightMm,
  color,
}: HeightSwatchProps): ReactElement {
  const colors = useColors();
  const height = heightMm * UNITS_PER_MM;
  const top = CAP_BOTTOM - height;
  const left = CAP_LEFT + height * TAPER;
  const right = CAP_RIGHT - height * TAPER;
  const dishPath = `M${left} ${top}Q50 ${top + 7} ${right} ${top}`;
  return (
    <SwatchDrawing>
      <Rect x={41} y={60} width={18} height={14} fill={colors.accents.red} />
      <Path d={HOUSING_PATH} fill={colors.secondaryText} fillOpacity={0.45} />
      <Path d={BASE_PATH} fill={colors.secondaryText} />
      <Path
        d={`${dishPath}L${CAP_RIGHT} ${CAP_BOTTOM}H${CAP_LEFT}Z`}
        fill={color}
        stroke={colors.text}
        strokeOpacity={0.3}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={`M${right - 10} ${top + 3}L${right} ${top}L${CAP_RIGHT} ${CAP_BOTTOM}h-14z`}
        fill={colord(color).darken(0.2).alpha(0.4).toRgbString()}
      />
    </SwatchDrawing>
  );
}
