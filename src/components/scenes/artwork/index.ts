import type { SceneId } from '../../../data/scenes';
import type { Artwork } from '../drawing/layers';
import {
  drawDaydream,
  drawLinen,
  drawMatcha,
  drawPeach,
  drawSlate,
} from './calm';
import { drawLanterns, drawNeon, drawRain } from './city';
import { drawClouds, drawMeadow, drawSakura } from './countryside';
import { drawArcade, drawBlueprint, drawCircuit } from './machines';
import { drawAurora, drawNebula, drawSpace } from './nightSky';
import { drawCandy, drawDesk } from './tabletop';
import { drawAlpine, drawBeach, drawDunes } from './travel';
import { drawForest, drawReef } from './wilderness';

export const ARTWORK: Record<SceneId, Artwork> = {
  alpine: drawAlpine,
  arcade: drawArcade,
  aurora: drawAurora,
  beach: drawBeach,
  blueprint: drawBlueprint,
  candy: drawCandy,
  circuit: drawCircuit,
  clouds: drawClouds,
  daydream: drawDaydream,
  desk: drawDesk,
  dunes: drawDunes,
  forest: drawForest,
  lanterns: drawLanterns,
  linen: drawLinen,
  matcha: drawMatcha,
  meadow: drawMeadow,
  nebula: drawNebula,
  neon: drawNeon,
  peach: drawPeach,
  rain: drawRain,
  reef: drawReef,
  sakura: drawSakura,
  slate: drawSlate,
  space: drawSpace,
};
