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
  { id: 'neon', name: 'Neon Highway', tone: 'dark', baseColor: '#3A135C' },
  { id: 'nebula', name: 'Nebula', tone: 'dark', baseColor: '#17113A' },
  { id: 'clouds', name: 'Open Sky', tone: 'light', baseColor: '#B5DEFB' },
  { id: 'desk', name: 'Writing Desk', tone: 'light', baseColor: '#E7C190' },
  { id: 'rain', name: 'Rainy City', tone: 'dark', baseColor: '#283A5E' },
  { id: 'meadow', name: 'Meadow', tone: 'light', baseColor: '#D5EEE4' },
  { id: 'sakura', name: 'Blossom', tone: 'light', baseColor: '#FDE4E8' },
  { id: 'aurora', name: 'Aurora', tone: 'dark', baseColor: '#0C3349' },
  { id: 'beach', name: 'Lagoon', tone: 'light', baseColor: '#6BDADA' },
  { id: 'reef', name: 'Deep Sea', tone: 'dark', baseColor: '#093B6A' },
  { id: 'forest', name: 'Firefly Wood', tone: 'dark', baseColor: '#124C49' },
  { id: 'candy', name: 'Sprinkles', tone: 'light', baseColor: '#FFC0D7' },
  { id: 'alpine', name: 'First Snow', tone: 'light', baseColor: '#D8DFF4' },
  { id: 'space', name: 'Orbit', tone: 'dark', baseColor: '#101545' },
  { id: 'dunes', name: 'Dunes', tone: 'light', baseColor: '#FFDAAE' },
  { id: 'lanterns', name: 'Lanterns', tone: 'dark', baseColor: '#55183B' },
  { id: 'arcade', name: 'Arcade', tone: 'dark', baseColor: '#2F1B6A' },
  { id: 'circuit', name: 'Circuit', tone: 'dark', baseColor: '#073324' },
  { id: 'blueprint', name: 'Blueprint', tone: 'dark', baseColor: '#153C78' },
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
