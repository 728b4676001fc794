import type { Runtime } from './createRuntime';

/** Clears the records at once. Rejects when cached export files cannot be removed. */
export async function deleteAllData({
  database,
  dataDeletion,
  services,
  tapCounter,
}: Runtime): Promise<void> {
  dataDeletion.emit('before');
  tapCounter.discardPendingTaps();
  database.clear();
  dataDeletion.emit('after');
  await services.files.deleteCachedFiles();
}
