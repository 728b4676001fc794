import type { ReactElement } from 'react';
import { commonStrings } from '../../localization/common';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** The buttons get `<testID>-confirm` and `<testID>-cancel`. */
  testID: string;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  testID,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      message={message}
      iconTile={{ icon: 'alert-outline', accent: 'red' }}
      onDismiss={onCancel}
      testID={testID}
    >
      <DialogActions>
        <Button
          variant="danger"
          label={confirmLabel}
          onPress={onConfirm}
          testID={`${testID}-confirm`}
        />
        <Button
          variant="secondary"
          label={commonStrings.cancel}
          onPress={onCancel}
          testID={`${testID}-cancel`}
        />
      </DialogActions>
    </Dialog>
  );
}
