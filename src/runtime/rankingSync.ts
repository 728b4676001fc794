import { rankingStrings } from '../localization/ranking';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/**
 * Sends queued ranking writes on launch, on entering and leaving the foreground, when the
 * connection returns in the foreground and at midnight. "Delete all" leaves the ranking.
 */
export function startRankingSync({
  ranking,
  services,
  today,
  toasts,
  dataDeletion,
}: Runtime): Unsubscribe {
  if (!ranking) {
    return () => {};
  }
  const { player, pendingDelete, cancelJoin, sendPendingWrites } = ranking;
  let deletedPlayerId: string | undefined;

  async function handleDataDeletion(phase: 'before' | 'after'): Promise<void> {
    if (phase === 'before') {
      cancelJoin();
      deletedPlayerId = player.get()?.playerId;
    } else if (deletedPlayerId) {
      // Written after the deletion, which has freed space if the storage was full.
      if (!pendingDelete.set(deletedPlayerId)) {
        // This is the last copy of the playerId, so it is kept in memory for the request and its retries.
        pendingDelete.store.setState(deletedPlayerId, true);
      }
      await sendPendingWrites();
      if (pendingDelete.get()) {
        toasts.showToast(rankingStrings.deletePending);
      }
    }
  }

  sendPendingWrites();
  return combineSubscriptions(
    services.lifecycle.subscribe(sendPendingWrites),
    services.connectivity.subscribe(isConnected => {
      if (isConnected && services.lifecycle.isActive()) {
        sendPendingWrites();
      }
    }),
    today.store.subscribe(sendPendingWrites),
    dataDeletion.subscribe(handleDataDeletion),
  );
}
