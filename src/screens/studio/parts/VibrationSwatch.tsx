import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../../styles/theme';
import { SwatchDrawing } from './SwatchDrawing';

interface VibrationSwatchProps {
  /** From 0 to 100. */
  vibration: number;
}

const BAR_LENGTHS = [18, 40, 66, 86, 66, 40, 18];
const BAR_PITCH = 13;
/** A round cap needs a length above 0 to be drawn on every platform. */
const MIN_BAR_LENGTH = 0.01;

/** A pulse whose amplitude follows the strength. */
export function VibrationSwatch({
  vibration,
}: VibrationSwatchProps): ReactElement {
  const { accents } = useColors();
  const bars = BAR_LENGTHS.map((fullLength, barIndex) => {
    const length = Math.max((fullLength * vibration) / 100, MIN_BAR_LENGTH);
    const x = 50 + (barIndex - (BAR_LENGTHS.length - 1) / 2) * BAR_PITCH;
    return `M${x} ${50 - length / 2}v${length}`;
  });
  return (
    <SwatchDrawing>
      <Path
        d={bars.join('')}
        stroke={vibration === 0 ? accents.slate : accents.red}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </SwatchDrawing>
  );
}
