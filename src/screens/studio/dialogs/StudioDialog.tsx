import type { ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/controls/Dialog';
import { DialogActions } from '../../../components/controls/DialogActions';
import { useRuntime } from '../../../hooks/useRuntime';
import { commonStrings } from '../../../localization/common';
import { studioDialogStrings as strings } from '../../../localization/studio';
import { DesignMenu } from './DesignMenu';
import type { StudioDialogProps } from './dialogProps';

/**
 * Every case returns `Dialog` itself, so that one modal stays mounted from the menu
 * to a confirmation: iOS cannot present a modal while another is being dismissed.
 */
export function StudioDialog({
  draft,
  actions,
}: StudioDialogProps): ReactElement | null {
  const { studio } = useRuntime();
  const { dialog } = actions;
  const { name } = draft.history.present;

  function closeDialog(): void {
    studio.closeEditGroup();
    actions.setDialog(null);
  }

  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'menu':
      return (
        <Dialog
          title={strings.menuTitle}
          onDismiss={closeDialog}
          testID="studio-menu-dialog"
        >
          <DesignMenu draft={draft} actions={actions} />
        </Dialog>
      );
    case 'delete':
      return (
        <Dialog
          title={strings.formatDeleteTitle(name)}
          message={strings.deleteMessage}
          onDismiss={closeDialog}
          iconTile={{ icon: 'trash-can-outline', accent: 'red' }}
          testID="studio-delete-dialog"
        >
          <DialogActions>
            <Button
              variant="danger"
              label={strings.delete}
              onPress={() => actions.deleteDesign(draft)}
              testID="studio-delete-dialog-confirm"
            />
            <Button
              variant="secondary"
              label={commonStrings.cancel}
              onPress={closeDialog}
              testID="studio-delete-dialog-cancel"
            />
          </DialogActions>
        </Dialog>
      );
    case 'unsaved':
      return (
        <Dialog
          title={strings.unsavedTitle}
          message={strings.formatUnsavedMessage(name)}
          onDismiss={closeDialog}
          iconTile={{ icon: 'content-save-outline', accent: 'blue' }}
          testID="studio-unsaved-dialog"
        >
          <DialogActions>
            <Button
              label={strings.saveChanges}
              onPress={() => {
                closeDialog();
                if (actions.saveDesign(draft)) {
                  dialog.proceed();
                }
              }}
              testID="studio-unsaved-dialog-save"
            />
            <Button
              variant="danger"
              label={strings.discard}
              onPress={() => {
                closeDialog();
                studio.openDesign(draft.baseDesign);
                dialog.proceed();
              }}
              testID="studio-unsaved-dialog-discard"
            />
            <Button
              variant="secondary"
              label={strings.keepEditing}
              onPress={closeDialog}
              testID="studio-unsaved-dialog-cancel"
            />
          </DialogActions>
        </Dialog>
      );
  }
}
