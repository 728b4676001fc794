export type SceneTone = 'light' | 'dark';

interface SceneDefinition {
  id: string;
  name: string;
  /** Text over a light scene is dark, and text over a dark scene is white. */
  tone: SceneTone;
  /** The dominant colour, for surfaces that cannot draw the artwork. */
  baseColor: string;
}

/** In the order Studio lists them. The first entry is the default scene. */
export const SCENES = [
  { id: 'daydream', name: 'Daydream', tone: 'light', baseColor: '#C9D3FF' },
  { id: 'peach', name: 'Peach Fizz', tone: 'light', baseColor: '#FFCDBD' },
  { id: 'matcha', name: 'Tea Garden', tone: 'light', baseColor: '#BFE5C4' },
  { id: 'linen', name: 'Sunny Wall', tone: 'light', baseColor: '#EEDDBE' },
  { id: 'nebula', name: 'Nebula', tone: 'dark', baseColor: '#17113A' },
  { id: 'slate', name: 'Spotlight', tone: 'dark', baseColor: '#283143' },
] as const satisfies readonly SceneDefinition[];

export type SceneId = (typeof SCENES)[number]['id'];

export interface Scene extends SceneDefinition {
  id: SceneId;
}

/** Returns the default scene when `sceneId` is null or unknown. */
export function getScene(sceneId: string | null): Scene {
  return SCENES.find(scene => scene.id === sceneId) ?? SCENES[0];
}
