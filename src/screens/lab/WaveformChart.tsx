import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { AppText } from '../../components/controls/AppText';
import { SOUND_BANKS, type Waveform } from '../../data/soundBanks';
import { useColors } from '../../styles/theme';

interface WaveformChartProps {
  label: string;
  waveform: Waveform;
  color: string;
  /** 1 while the sample sounds, falling to 0 afterwards. */
  highlight: SharedValue<number>;
}

/** Every chart has the same time and amplitude axes, so that charts can be compared. */
const TIME_AXIS_MS = Math.max(
  ...SOUND_BANKS.flatMap(bank => [
    bank.pressWaveform.durationMs,
    bank.releaseWaveform.durationMs,
  ]),
);
const AXIS_PATH = `M0 -0.015H${TIME_AXIS_MS}V0.015H0Z`;

/** The outline of the envelope, mirrored about y = 0. The square root keeps the quiet decay visible. */
function createEnvelopePath({ durationMs, peaks }: Waveform): string {
  const points = peaks.map((peak, peakIndex) => ({
    x: ((peakIndex + 0.5) * durationMs) / peaks.length,
    y: Math.sqrt(peak),
  }));
  const upperEdge = points.map(({ x, y }) => `L${x} ${-y}`);
  const lowerEdge = points.map(({ x, y }) => `L${x} ${y}`).reverse();
  return `M0 0${upperEdge.join('')}L${durationMs} 0${lowerEdge.join('')}Z`;
}

export function WaveformChart({
  label,
  waveform,
  color,
  highlight,
}: WaveformChartProps): ReactElement {
  const colors = useColors();
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlight.get() }));
  const envelopePath = createEnvelopePath(waveform);

  function renderEnvelope(fill: string): ReactElement {
    return (
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 -1 ${TIME_AXIS_MS} 2`}
        preserveAspectRatio="none"
      >
        <Path d={AXIS_PATH} fill={fill} />
        <Path d={envelopePath} fill={fill} />
      </Svg>
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.plot}>
        <View style={StyleSheet.absoluteFill}>{renderEnvelope(color)}</View>
        <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]}>
          {renderEnvelope(colors.text)}
        </Animated.View>
      </View>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
  plot: { flexGrow: 1, minHeight: 22 },
  label: { position: 'absolute', top: -4, right: 0, fontSize: 11 },
});
