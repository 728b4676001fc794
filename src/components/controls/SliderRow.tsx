import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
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

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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

  function countSteps(toValue: number): number {
    return Math.round((toValue - min) / step);
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    const nextValue = Math.min(max, Math.max(min, value + change));
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  return (
    <View>
      <RowContent {...content}>
        <AppText variant="label" color="primary" style={styles.value}>
          {formatValue(value)}
        </AppText>
      </RowContent>
      {/* The native slider ignores aria-* props, so this view is what screen readers adjust. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={content.title}
        // Native accessibility values must be integers, so they count steps.
        aria-valuemin={0}
        aria-valuemax={countSteps(max)}
        aria-valuenow={countSteps(value)}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
      >
        <Slider
          role="none"
          importantForAccessibility="no"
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
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
  slider: { height: MIN_TOUCH_SIZE },
});
