import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { labStrings } from '../../localization/lab';
import { spacing } from '../../styles/tokens';

/** Shown while the app's volume is 0. */
export function MutedNotice(): ReactElement | null {
  const { settings } = useRuntime();
  if (useSetting('volume') > 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Notice
          tone="warning"
          icon="volume-off"
          message={labStrings.muted}
          testID="lab-muted-notice"
        />
      </View>
      <Button
        label={labStrings.unmute}
        onPress={() =>
          settings.set({ ...settings.get(), volume: DEFAULT_SETTINGS.volume })
        }
        testID="lab-unmute-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  notice: { flex: 1 },
});
