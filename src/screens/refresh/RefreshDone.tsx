import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { KeyboardThumbnail } from '../../components/keyboard/KeyboardThumbnail';
import type { Design } from '../../domain/design';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStrings } from '../../localization/common';
import { refreshStrings } from '../../localization/refresh';
import { spacing } from '../../styles/tokens';
import { RefreshLayout, useRingSize } from './RefreshLayout';

const CHECK_LEGENDS: Design['legends'] = [{ type: 'icon', value: 'check' }];

interface RefreshDoneProps {
  design: Design;
  onRestart: () => void;
  onClose: () => void;
}

export function RefreshDone({
  design,
  onRestart,
  onClose,
}: RefreshDoneProps): ReactElement {
  const { keySize } = useRingSize();
  useAnnouncement(refreshStrings.doneTitle);
  return (
    <RefreshLayout
      design={design}
      progress={1}
      ringContent={
        <KeyboardThumbnail
          design={{ ...design, legends: CHECK_LEGENDS }}
          width={keySize}
          height={keySize}
        />
      }
    >
      <View testID="refresh-done">
        <AppText variant="largeTitle" role="heading" isCentered>
          {refreshStrings.doneTitle}
        </AppText>
        <AppText isCentered>{refreshStrings.doneMessage}</AppText>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="restart"
            label={refreshStrings.again}
            onPress={onRestart}
            testID="refresh-again-button"
            style={styles.button}
          />
          <Button
            label={commonStrings.done}
            onPress={onClose}
            testID="refresh-done-button"
            style={styles.button}
          />
        </View>
      </View>
    </RefreshLayout>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
  button: { flexGrow: 1 },
});
