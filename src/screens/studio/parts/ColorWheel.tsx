import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { BrightnessSlider, Panel3 } from 'reanimated-color-picker';
import { colorPanelStrings } from '../../../localization/studio';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';

interface ColorWheelProps {
  color: string;
  onChange: (color: string) => void;
  onChangeEnd: () => void;
}

interface Drag {
  startColor: string;
  latestColor: string;
}

const WHEEL_SIZE = 148;

export function ColorWheel({
  color,
  onChange,
  onChangeEnd,
}: ColorWheelProps): ReactElement {
  // `color` lags behind the finger; passing it back during a drag would pull the thumb backwards.
  const [drag, setDrag] = useState<Drag | null>(null);
  const value = drag?.latestColor === color ? drag.startColor : color;
  return (
    <ColorPicker
      value={value}
      thumbSize={28}
      thumbShape="circle"
      boundedThumb
      sliderThickness={MIN_TOUCH_SIZE}
      colorAnnouncementFormat="hex"
      onChangeJS={({ hex }) => {
        setDrag({ startColor: value, latestColor: hex.toUpperCase() });
        onChange(hex);
      }}
      onCompleteJS={({ hex }) => {
        onChange(hex);
        onChangeEnd();
        setDrag(null);
      }}
      style={styles.picker}
    >
      <Panel3
        accessibilityLabel={colorPanelStrings.wheel}
        style={styles.wheel}
      />
      <BrightnessSlider
        vertical
        reverse
        adaptSpectrum
        accessibilityLabel={colorPanelStrings.brightness}
        style={styles.slider}
      />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  wheel: { width: WHEEL_SIZE, height: WHEEL_SIZE },
  slider: { height: WHEEL_SIZE, borderRadius: radii.round },
});
