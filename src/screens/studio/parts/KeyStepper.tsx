import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { Keycap } from '../../../components/keyboard/Keycap';
import type { DesignContent } from '../../../domain/designEdits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { legendPanelStrings } from '../../../localization/studio';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { getKeycapProps } from '../panels/panelProps';

interface KeyStepperProps {
  design: DesignContent;
  keyIndex: number;
  onStep: (offset: 1 | -1) => void;
}

/** Shows the key being edited, and selects keys that are too small to tap in the preview. */
export function KeyStepper({
  design,
  keyIndex,
  onStep,
}: KeyStepperProps): ReactElement {
  const position = legendPanelStrings.formatKeyPosition(
    keyIndex + 1,
    design.size,
  );
  useAnnouncement(position);
  return (
    <View style={styles.row}>
      <Keycap
        {...getKeycapProps(design, keyIndex)}
        size={MIN_TOUCH_SIZE}
        legend={design.legends[keyIndex]}
      />
      <AppText variant="label" style={styles.position}>
        {position}
      </AppText>
      <IconButton
        icon="chevron-left"
        variant="secondary"
        label={legendPanelStrings.previousKey}
        isDisabled={design.size === 1}
        onPress={() => onStep(-1)}
        testID="studio-previous-key-button"
      />
      <IconButton
        icon="chevron-right"
        variant="secondary"
        label={legendPanelStrings.nextKey}
        isDisabled={design.size === 1}
        onPress={() => onStep(1)}
        testID="studio-next-key-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  position: { flex: 1 },
});
