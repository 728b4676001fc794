import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasuredBox } from '../../components/controls/MeasuredBox';
import { Keycap } from '../../components/keyboard/Keycap';
import { LIT_CAP_COLOR } from './gameDesign';

interface KeycapNumberProps {
  value: number;
  /** Read by screen readers. */
  label: string;
  testID: string;
}

/** A number with one keycap per digit, as large as fits the free space. */
export function KeycapNumber({
  value,
  label,
  testID,
}: KeycapNumberProps): ReactElement {
  const digits = [...String(value)];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      style={styles.number}
    >
      <MeasuredBox
        renderContent={({ width, height }) => (
          <View style={styles.digits}>
            {digits.map((digit, digitIndex) => (
              <Keycap
                key={digitIndex}
                size={Math.min(height, width / digits.length)}
                color={LIT_CAP_COLOR}
                material="abs"
                heightMm={6}
                legend={{ type: 'letter', value: digit }}
              />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  number: { flexGrow: 1, minHeight: 64 },
  digits: { flexDirection: 'row' },
});
