import type { SceneId } from '../../../data/scenes';
import type { Artwork } from '../drawing/layers';
import { drawAlpine } from './alpine';
import { drawArcade } from './arcade';
import { drawAurora } from './aurora';
import { drawBeach } from './beach';
import { drawBlueprint } from './blueprint';
import { drawCandy } from './candy';
import { drawCircuit } from './circuit';
import { drawClouds } from './clouds';
import { drawDaydream } from './daydream';
import { drawDesk } from './desk';
import { drawDunes } from './dunes';
import { drawForest } from './forest';
import { drawLanterns } from './lanterns';
import { drawLinen } from './linen';
import { drawMatcha } from './matcha';
import { drawMeadow } from './meadow';
import { drawNebula } from './nebula';
import { drawNeon } from './neon';
import { drawPeach } from './peach';
import { drawRain } from './rain';
import { drawReef } from './reef';
import { drawSakura } from './sakura';
import { drawSlate } from './slate';
import { drawSpace } from './space';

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
