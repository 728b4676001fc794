import { type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/controls/ConfirmDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { rankingStrings } from '../../localization/ranking';
import type { RankingStore } from '../../stores/ranking/rankingStore';

interface LeaveDialogProps {
  ranking: RankingStore;
  onClose: () => void;
}

export function LeaveDialog({
  ranking,
  onClose,
}: LeaveDialogProps): ReactElement {
  const { toasts } = useRuntime();

  async function confirmLeave(): Promise<void> {
    onClose();
    if (ranking.leaveRanking()) {
      await ranking.sendPendingWrites();
      if (ranking.pendingDelete.get() === null) {
        toasts.showToast(rankingStrings.left, 'success');
      }
    }
  }

  return (
    <ConfirmDialog
      title={rankingStrings.leaveTitle}
      message={rankingStrings.leaveMessage}
      confirmLabel={rankingStrings.leaveConfirm}
      onConfirm={confirmLeave}
      onCancel={onClose}
      testID="ranking-leave-dialog"
    />
  );
}
