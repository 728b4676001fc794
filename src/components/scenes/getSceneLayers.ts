import type { SceneId } from '../../data/scenes';
import { ARTWORK } from './artwork';
import { createFrame, type Layer } from './drawing/layers';

const layersByKey = new Map<string, Layer[]>();

/**
 * Returns the layers of a scene, cached because list cards remount while scrolling.
 * Callers quantise `aspectRatio`, which bounds the cache.
 */
export function getSceneLayers(sceneId: SceneId, aspectRatio: number): Layer[] {
  const key = `${sceneId}:${aspectRatio}`;
  const layers =
    layersByKey.get(key) ?? ARTWORK[sceneId](createFrame(aspectRatio));
  layersByKey.set(key, layers);
  return layers;
}
