import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Svg } from 'react-native-svg';
import { MeasuredBox } from '../../../components/controls/MeasuredBox';
import { spacing } from '../../../styles/tokens';

interface SwatchDrawingProps {
  /** SVG shapes in a square of 100 units. */
  children: ReactNode;
}

/** A decorative drawing, as large as fits the free space of its tile. */
export function SwatchDrawing({ children }: SwatchDrawingProps): ReactElement {
  return (
    <MeasuredBox
      style={styles.box}
      renderContent={size => (
        <Svg aria-hidden {...size} viewBox="0 0 100 100">
          {children}
        </Svg>
      )}
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 44, marginHorizontal: spacing.xs },
});
