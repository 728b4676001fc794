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
import { EMPTY_LEGEND } from '../../../domain/legend';
import { radii, spacing } from '../../../styles/tokens';

interface CaseSwatchProps {
  design: DesignContent;
  caseType: CaseType;
}

/** The keyboard's side, relative to the swatch's longer side. */
const ZOOM = 1.9;
/** The scene left visible past the corner, relative to the swatch's shorter side. */
const MARGIN_RATIO = 0.12;

/** A close-up of the case's front corner, where its face and its wall both show. */
export function CaseSwatch({
  design,
  caseType,
}: CaseSwatchProps): ReactElement {
  const singleKeyDesign = {
    ...design,
    ...resizeKeyboard(design, 1),
    legends: [EMPTY_LEGEND],
    caseType,
  };

  function renderCorner({ width, height }: Size): ReactElement {
    const side = Math.max(width, height) * ZOOM;
    const margin = Math.min(width, height) * MARGIN_RATIO;
    return (
      <View style={[styles.corner, { right: margin, bottom: margin }]}>
        <KeyboardThumbnail
          design={singleKeyDesign}
          width={side}
          height={side}
        />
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
