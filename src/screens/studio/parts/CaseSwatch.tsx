import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasuredBox } from '../../../components/controls/MeasuredBox';
import { KeyboardThumbnail } from '../../../components/keyboard/KeyboardThumbnail';
import { getScene } from '../../../data/scenes';
import type { CaseType } from '../../../domain/design';
import {
  type DesignContent,
  resizeKeyboard,
} from '../../../domain/designEdits';
import type { Size } from '../../../domain/keyboardLayout';
import { radii, spacing } from '../../../styles/tokens';

interface CaseSwatchProps {
  design: DesignContent;
  caseType: CaseType;
}

/** Wide enough to cross the widest swatch. */
const KEY_COUNT = 9;
/** The keyboard's side, relative to the swatch's short side. */
const ZOOM = 4.6;
/** The scene left visible past the corner, relative to the swatch's short side. */
const MARGIN_RATIO = 0.1;

/** A close-up of the case's front corner, where its face and its wall both show. */
export function CaseSwatch({
  design,
  caseType,
}: CaseSwatchProps): ReactElement {
  const swatchDesign = {
    ...design,
    ...resizeKeyboard(design, KEY_COUNT),
    legends: [],
    led: { ...design.led, on: false },
    caseType,
  };

  function renderCorner({ width, height }: Size): ReactElement {
    const shortSide = Math.min(width, height);
    const side = shortSide * ZOOM;
    const margin = shortSide * MARGIN_RATIO;
    return (
      <View style={[styles.corner, { right: margin, bottom: margin }]}>
        <KeyboardThumbnail design={swatchDesign} width={side} height={side} />
      </View>
    );
  }

  return (
    <MeasuredBox
      renderContent={renderCorner}
      style={[
        styles.swatch,
        { backgroundColor: getScene(design.sceneId).baseColor },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    minHeight: 56,
    marginHorizontal: spacing.xs,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  corner: { position: 'absolute' },
});
