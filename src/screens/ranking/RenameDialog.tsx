import { type ReactElement, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/controls/Dialog';
import { Notice } from '../../components/controls/Notice';
import { commonStrings } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import type { RankingStore } from '../../stores/ranking/rankingStore';
import { NameFields } from './NameFields';
import { useNameForm } from './useNameForm';

interface RenameDialogProps {
  ranking: RankingStore;
  playerName: string;
  onClose: () => void;
}

export function RenameDialog({
  ranking,
  playerName,
  onClose,
}: RenameDialogProps): ReactElement {
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const form = useNameForm(playerName, async name => {
    setHasWriteFailed(false);
    if (await ranking.renamePlayer(name)) {
      onClose();
    } else {
      setHasWriteFailed(true);
    }
  });
  return (
    <Dialog
      title={rankingStrings.rename}
      onDismiss={onClose}
      testID="ranking-rename-dialog"
    >
      {hasWriteFailed && (
        <Notice tone="error" message={commonStrings.storageFull} />
      )}
      <NameFields
        form={form}
        submitLabel={rankingStrings.saveName}
        testID="ranking-save-button"
      />
      <Button
        variant="secondary"
        label={commonStrings.cancel}
        onPress={onClose}
      />
    </Dialog>
  );
}
