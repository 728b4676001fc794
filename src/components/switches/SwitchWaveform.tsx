import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { Waveform } from '../../data/soundBanks';

interface SwitchWaveformProps {
  waveform: Waveform;
  color: string;
}

const BAR_COUNT = 7;
const BAR_WIDTH = 2;
const BAR_PITCH = 4;
const HEIGHT = 22;
/** Every glyph has the same time scale, so a longer sound shows more tall bars. */
const BAR_DURATION_MS = 8;

function getBarPeak({ durationMs, peaks }: Waveform, barIndex: number): number {
  const peaksPerBar = (BAR_DURATION_MS / durationMs) * peaks.length;
  const barPeaks = peaks.slice(
    Math.floor(barIndex * peaksPerBar),
    Math.ceil((barIndex + 1) * peaksPerBar),
  );
  return Math.max(0, ...barPeaks);
}

/** A decorative glyph of the start of a sample's envelope. */
export function SwitchWaveform({
  waveform,
  color,
}: SwitchWaveformProps): ReactElement {
  const bars = Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    // The square root keeps the quiet decay visible.
    const length =
      Math.sqrt(getBarPeak(waveform, barIndex)) * (HEIGHT - BAR_WIDTH);
    return `M${(barIndex + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
  return (
    <View aria-hidden>
      <Svg width={BAR_COUNT * BAR_PITCH} height={HEIGHT}>
        <Path
          d={bars.join('')}
          stroke={color}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
