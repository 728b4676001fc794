import type { SceneId } from '../../../data/scenes';
import {
  createGradient,
  drawGlow,
  fillFrame,
  type Artwork,
} from '../drawing/layers';

function createWash(colors: string[], glowColor: string): Artwork {
  return frame => [
    fillFrame(frame, createGradient(colors, 'diagonal')),
    drawGlow(glowColor, [frame.width * 0.8, frame.height * 0.1], 90),
  ];
}

export const ARTWORK: Record<SceneId, Artwork> = {
  daydream: createWash(['#EEF2FF', '#A9B8FF'], '#FFFFFF66'),
  peach: createWash(['#FFE8D2', '#FFB1B5'], '#FFFFFF44'),
  matcha: createWash(['#E9FADF', '#93D1B0'], '#FFFFFF44'),
  linen: createWash(['#FCF3E0', '#DCC39A'], '#FFFFFF44'),
  nebula: createWash(['#141230', '#08202E'], '#4C1D95CC'),
  slate: createWash(['#414D63', '#151A27'], '#64748B44'),
};
