import { colord } from 'colord';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useColors } from '../../../styles/theme';
import { SwatchDrawing } from './SwatchDrawing';

interface HeightSwatchProps {
  heightMm: number;
  color: string;
}

const UNITS_PER_MM = 5.2;
const CAP_BOTTOM = 70;
const CAP_LEFT = 10;
const CAP_RIGHT = 90;
/** Horizontal inset of each side per unit of height. */
const TAPER = 0.2;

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
      <Rect x={43} y={68} width={14} height={14} fill={colors.primary} />
      <Path d="M24 94l5-15h42l5 15z" fill={colors.secondaryText} />
      <Rect x={2} y={92} width={96} height={6} rx={3} fill={colors.border} />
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
