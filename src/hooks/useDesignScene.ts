import { useStore } from 'zustand';
import { getScene, type SceneId, type SceneTone } from '../data/scenes';
import type { Design } from '../domain/design';
import { useRuntime } from './useRuntime';

export type SceneFields = Pick<Design, 'sceneId' | 'scenePhotoUri'>;

export type DesignScene = { tone: SceneTone } & (
  { kind: 'preset'; sceneId: SceneId } | { kind: 'photo'; fileName: string }
);

/** What `DesignBackground` shows for `design`. A missing photo selects the default scene. */
export function useDesignScene({
  sceneId,
  scenePhotoUri: fileName,
}: SceneFields): DesignScene {
  const isPhotoMissing = useStore(
    useRuntime().missingPhotos.store,
    fileNames => fileName !== null && fileNames.includes(fileName),
  );
  if (fileName !== null && !isPhotoMissing) {
    return { kind: 'photo', fileName, tone: 'dark' };
  }
  const { id, tone } = getScene(isPhotoMissing ? null : sceneId);
  return { kind: 'preset', sceneId: id, tone };
}
