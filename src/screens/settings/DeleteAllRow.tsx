import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActionRow } from '../../components/controls/ActionRow';
import { ConfirmDialog } from '../../components/controls/ConfirmDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { settingsStrings } from '../../localization/settings';
import { deleteAllData } from '../../runtime/deleteAllData';

export function DeleteAllRow(): ReactElement {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    // Shown first, so that a message about a step that needs a retry replaces it.
    runtime.toasts.showToast(settingsStrings.deleted, 'success');
    deleteAllData(runtime).catch(() =>
      runtime.toasts.showToast(settingsStrings.cachedFilesRemain, 'error'),
    );
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <>
      <ActionRow
        icon="delete-outline"
        accent="red"
        title={settingsStrings.deleteTitle}
        description={settingsStrings.deleteDescription}
        onPress={() => setIsConfirming(true)}
        testID="settings-delete-row"
      />
      {isConfirming && (
        <ConfirmDialog
          title={settingsStrings.deleteDialogTitle}
          message={settingsStrings.deleteDialogMessage}
          confirmLabel={settingsStrings.deleteConfirm}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
          testID="settings-delete-dialog"
        />
      )}
    </>
  );
}
