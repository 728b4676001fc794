import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/controls/Dialog';
import { DialogActions } from '../../components/controls/DialogActions';
import { Icon } from '../../components/controls/Icon';
import type { ImportPlan } from '../../domain/importPlan';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { commonStrings } from '../../localization/common';
import { importStrings } from '../../localization/dataImport';
import type { PreparedImport } from '../../runtime/dataTransfer';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface ImportDialogProps {
  preparedImport: PreparedImport;
  onConfirm: (plan: ImportPlan) => void;
  onClose: () => void;
}

/** Lists what a file would change, or says why it changes nothing. */
export function ImportDialog({
  preparedImport,
  onConfirm,
  onClose,
}: ImportDialogProps): ReactElement {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const closeButton = (
    <Button
      label={commonStrings.close}
      onPress={onClose}
      testID="import-close-button"
    />
  );

  if ('error' in preparedImport) {
    return (
      <Dialog
        title={importStrings.errorTitle}
        iconTile={{ icon: 'file-alert-outline', accent: 'red' }}
        message={importStrings.formatError(preparedImport.error)}
        onDismiss={onClose}
        testID="import-error-dialog"
      >
        {closeButton}
      </Dialog>
    );
  }

  const changes = importStrings.listChanges(preparedImport.plan.summary);
  if (changes.length === 0) {
    return (
      <Dialog
        title={importStrings.nothingNewTitle}
        iconTile={{ icon: 'check-bold', accent: 'green' }}
        message={importStrings.nothingNewMessage}
        onDismiss={onClose}
        testID="import-nothing-new-dialog"
      >
        {closeButton}
      </Dialog>
    );
  }

  return (
    <Dialog
      title={importStrings.previewTitle}
      iconTile={{ icon: 'tray-arrow-down', accent: 'blue' }}
      message={importStrings.previewMessage}
      onDismiss={onClose}
      testID="import-preview-dialog"
    >
      <View style={styles.changes}>
        {changes.map(change => (
          <View
            key={change}
            style={[styles.change, isShort && styles.halfWidth]}
          >
            <Icon name="plus-circle" size={20} color={colors.accents.green} />
            <AppText variant="label" style={styles.changeText}>
              {change}
            </AppText>
          </View>
        ))}
      </View>
      <DialogActions>
        <Button
          label={importStrings.confirm}
          onPress={() => onConfirm(preparedImport.plan)}
          testID="import-confirm-button"
        />
        <Button
          variant="secondary"
          label={commonStrings.cancel}
          onPress={onClose}
          testID="import-cancel-button"
        />
      </DialogActions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  changes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  change: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  halfWidth: { width: '50%' },
  changeText: { flex: 1 },
});
