import {
  createGradient,
  drawGlow,
  fillFrame,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from './layers';
import {
  createWavePath,
  getSkyAnchor,
  scatterPlacements,
  type Wave,
} from './layout';
import {
  createEllipsePath,
  placeCircles,
  placeShapes,
  type Placement,
} from './paths';
import { SPARKLE } from './shapes';

/** Rows above this y are behind the header text, so they get no bright detail. */
export function getHeaderBottom({ height }: Frame): number {
  return 8 + height * 0.1;
}

export function drawSky(frame: Frame, ...colors: string[]): Layer {
  return fillFrame(frame, createGradient(colors));
}

/** Fills from `wave` to the bottom edge with a vertical gradient. */
export function drawHill(
  frame: Frame,
  wave: Wave,
  ...colors: [string, string, ...string[]]
): Layer {
  return fillPaths(createGradient(colors), createWavePath(frame, wave));
}

/** A sun or a moon with a halo, at the sky anchor. */
export function drawSun(
  frame: Frame,
  radius: number,
  color: string,
  haloColor: string,
): Layer[] {
  const center = getSkyAnchor(frame);
  return [
    drawGlow(haloColor, center, radius * 5),
    fillPaths(color, createEllipsePath(center, radius)),
  ];
}

export function drawStars(frame: Frame, bottom: number): Layer[] {
  const top = getHeaderBottom(frame);
  const faint = scatterPlacements(frame, {
    seed: 1,
    spacing: 12,
    scale: [0.12, 0.34],
    bottom,
  });
  const bright = scatterPlacements(frame, {
    seed: 2,
    spacing: 34,
    scale: [0.7, 1.7],
    top,
    bottom,
  });
  return [
    fillPaths('#DCE4FF88', placeCircles(faint)),
    fillPaths(
      '#FFFFFFDD',
      placeShapes(
        SPARKLE,
        bright.map(star => ({ ...star, rotation: 0 })),
      ),
    ),
  ];
}

export function drawBubbles(
  bubbles: Placement[],
  fillColor: string,
  rimColor: string,
): Layer[] {
  const circles = placeCircles(bubbles);
  const highlights = placeShapes(
    'M-0.7 -0.15Q-0.6 -0.6 -0.15 -0.7Q-0.42 -0.42 -0.7 -0.15Z',
    bubbles.map(bubble => ({ ...bubble, rotation: 0 })),
  );
  return [
    fillPaths(fillColor, circles),
    strokePaths(rimColor, 0.22, circles),
    fillPaths(rimColor, highlights),
  ];
}

/** Fills each `[color, shape]` part of a multi-coloured object at every placement. */
export function drawParts(
  parts: [color: string, shape: string][],
  placements: Placement[],
): Layer[] {
  return parts.map(([color, shape]) =>
    fillPaths(color, placeShapes(shape, placements)),
  );
}

/** Concentric discs as `[color, radiusFactor]`, from the outermost. */
export function drawDiscs(
  discs: [color: string, radiusFactor: number][],
  placements: Placement[],
): Layer[] {
  return discs.map(([color, radiusFactor]) =>
    fillPaths(color, placeCircles(placements, radiusFactor)),
  );
}
