import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { CaseType, KeyboardSize } from '../../domain/design';
import { getCaseGeometry } from '../../domain/keyboardLayout';
import { CASE_RADIUS_UNITS, createCaseLayers } from './artwork/caseLayers';
import { LayerGroup } from './artwork/LayerGroup';

interface KeyboardCaseProps {
  caseType: CaseType;
  size: KeyboardSize;
  width: number;
}

/** An empty case with its drop shadow, at the top-left corner of its parent. */
export const KeyboardCase = memo(function KeyboardCaseView({
  caseType,
  size,
  width,
}: KeyboardCaseProps): ReactElement {
  const geometry = getCaseGeometry(size);
  const heightUnits = geometry.faceHeight + geometry.depth;
  const scale = width / geometry.width;
  const shadowOffset = width * 0.045;
  const shadowStyle = {
    margin: scale,
    borderRadius: CASE_RADIUS_UNITS * scale,
    boxShadow:
      `0 ${shadowOffset}px ${shadowOffset * 2}px rgba(20, 10, 40, 0.3), ` +
      `0 ${2 * scale}px ${4 * scale}px rgba(20, 10, 40, 0.25)`,
  };
  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, shadowStyle]} />
      <Svg
        width={width}
        height={heightUnits * scale}
        viewBox={`0 0 ${geometry.width} ${heightUnits}`}
      >
        <LayerGroup layers={createCaseLayers(caseType, geometry)} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
});
