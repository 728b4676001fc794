import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme';
import { MIN_TOUCH_SIZE } from '../../styles/tokens';
import { AppText } from './AppText';
import { RowContent, type RowContentProps } from './RowContent';

interface SliderRowProps extends Omit<RowContentProps, 'children'> {
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  onChangeEnd?: (value: number) => void;
  testID?: string;
}

export function SliderRow({
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
  onChangeEnd,
  testID,
  ...content
}: SliderRowProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <RowContent {...content}>
        <AppText variant="label" color="primary" style={styles.value}>
          {formatValue(value)}
        </AppText>
      </RowContent>
      <Slider
        aria-label={content.title}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onChangeEnd}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        testID={testID}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
  slider: { height: MIN_TOUCH_SIZE },
});
