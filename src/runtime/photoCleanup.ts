import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/** Deletes every photo that no design, draft or undo step refers to: at launch, and when a reference goes. */
export function startPhotoCleanup({
  database,
  dataDeletion,
  designs,
  services: { photos },
  studio,
}: Runtime): Unsubscribe {
  function listReferencedPhotos(): string[] {
    return [
      ...designs.list().flatMap(design => design.scenePhotoUri ?? []),
      ...studio.listPhotoFileNames(),
    ];
  }

  async function deleteUnreferencedPhotos(): Promise<void> {
    const storedFileNames = await photos.listPhotos();
    const referencedFileNames = new Set(listReferencedPhotos());
    // A later release may be able to read these records, so their photos stay.
    const unreadableTexts = database.listUnreadableTexts();
    await Promise.all(
      storedFileNames
        .filter(fileName => !referencedFileNames.has(fileName))
        .filter(
          fileName => !unreadableTexts.some(text => text.includes(fileName)),
        )
        .map(photos.deletePhoto),
    );
  }

  function runCleanup(): void {
    // The next run retries a file that could not be deleted.
    deleteUnreferencedPhotos().catch(() => {});
  }

  let previousFileNames = listReferencedPhotos();
  function handleChange(): void {
    const fileNames = new Set(listReferencedPhotos());
    if (previousFileNames.some(fileName => !fileNames.has(fileName))) {
      runCleanup();
    }
    previousFileNames = [...fileNames];
  }

  runCleanup();
  return combineSubscriptions(
    designs.store.subscribe(handleChange),
    studio.store.subscribe(handleChange),
    dataDeletion.subscribe(phase => {
      if (phase === 'after') {
        studio.closeDraft();
        runCleanup();
      }
    }),
  );
}
