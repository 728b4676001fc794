import type { Runtime } from './createRuntime';

export function deleteAllData({
  database,
  dataDeletion,
  tapCounter,
}: Runtime): void {
  dataDeletion.emit('before');
  tapCounter.discardPendingTaps();
  database.clear();
  dataDeletion.emit('after');
}
