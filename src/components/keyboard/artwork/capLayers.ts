import type { Material } from '../../../domain/design';
import type { CapShape } from './capShape';
import type { Layer } from './layers';
import {
  createAbsLayers,
  createCeramicLayers,
  createJellyLayers,
  createMetalLayers,
  createPbtLayers,
} from './opaqueMaterials';
import {
  createClearLayers,
  createCrystalLayers,
  createGlassLayers,
} from './transparentMaterials';

/** `isDetailed` adds textures that are invisible at thumbnail size. */
type CapLayerFactory = (shape: CapShape, isDetailed: boolean) => Layer[];

/** The layers are independent of the cap's colour, which they inherit, so all keys can share them. */
export const CAP_LAYER_FACTORIES: Record<Material, CapLayerFactory> = {
  pbt: createPbtLayers,
  abs: createAbsLayers,
  ceramic: createCeramicLayers,
  metal: createMetalLayers,
  glass: createGlassLayers,
  crystal: createCrystalLayers,
  jelly: createJellyLayers,
  clear: createClearLayers,
};
