import { colord } from 'colord';

interface Point {
  x: number;
  y: number;
}

/** A horizontal cross-section of the cap: a rounded square at `height`. */
interface Section {
  halfWidth: number;
  cornerRadius: number;
  height: number;
}

export interface KeycapOptions {
  /** Unique in the document; it prefixes gradient and filter ids. */
  id: string;
  color: string;
  /** Rotation about the vertical axis. 0 faces the viewer. */
  yawDegrees: number;
  /** The camera's angle above the desk. 90 looks straight down. */
  pitchDegrees: number;
  /** SVG markup on the top face, whose centre is the origin. */
  legend: string;
}

const BASE: Section = { halfWidth: 50, cornerRadius: 15, height: 0 };
const TOP: Section = { halfWidth: 37, cornerRadius: 13, height: 46 };
const POINTS_PER_CORNER = 24;
/** The direction of the light in the desk plane: front left of the viewer. */
const LIGHT_DEGREES = 150;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the SVG transform from a section's plane to the image. */
function getTransform(section: Section, options: KeycapOptions): string {
  const pitch = toRadians(options.pitchDegrees);
  const offsetY = (TOP.height / 2 - section.height) * Math.cos(pitch);
  return `translate(0 ${offsetY}) scale(1 ${Math.sin(pitch)}) rotate(${options.yawDegrees})`;
}

/** Returns the image point on `corner` (0 to 3, clockwise) whose normal is at `normalDegrees`. */
function projectOutlinePoint(
  section: Section,
  corner: number,
  normalDegrees: number,
  { yawDegrees, pitchDegrees }: KeycapOptions,
): Point {
  const cornerAngle = toRadians(45 + corner * 90 + yawDegrees);
  const cornerDistance =
    (section.halfWidth - section.cornerRadius) * Math.SQRT2;
  const normal = toRadians(normalDegrees + yawDegrees);
  const pitch = toRadians(pitchDegrees);
  const depth =
    cornerDistance * Math.sin(cornerAngle) +
    section.cornerRadius * Math.sin(normal);
  return {
    x:
      cornerDistance * Math.cos(cornerAngle) +
      section.cornerRadius * Math.cos(normal),
    y:
      depth * Math.sin(pitch) +
      (TOP.height / 2 - section.height) * Math.cos(pitch),
  };
}

/** Draws the skirt as thin facets, each shaded by the angle between its normal and the light. */
function drawSkirt(options: KeycapOptions): string {
  const edges = Array.from(
    { length: 4 * POINTS_PER_CORNER },
    (_, edgeIndex) => {
      const corner = Math.floor(edgeIndex / POINTS_PER_CORNER);
      const progress =
        (edgeIndex % POINTS_PER_CORNER) / (POINTS_PER_CORNER - 1);
      const normalDegrees = (corner + progress) * 90;
      return {
        normalDegrees: normalDegrees + options.yawDegrees,
        top: projectOutlinePoint(TOP, corner, normalDegrees, options),
        base: projectOutlinePoint(BASE, corner, normalDegrees, options),
      };
    },
  );
  const facets = edges
    .map((edge, edgeIndex) => {
      const next = edges[(edgeIndex + 1) % edges.length] ?? edge;
      const points = [edge.top, next.top, next.base, edge.base].map(
        ({ x, y }) => `${x},${y}`,
      );
      const light = Math.cos(toRadians(edge.normalDegrees - LIGHT_DEGREES));
      const gloss =
        Math.max(0, Math.cos(toRadians(edge.normalDegrees - 112))) ** 30;
      const fill = colord(options.color)
        .lighten(0.11 * light + 0.12 * gloss - 0.16)
        .desaturate(0.14)
        .toHex();
      const distance = -Math.sin(toRadians(edge.normalDegrees));
      return { path: `M${points.join('L')}Z`, fill, distance };
    })
    .sort((left, right) => right.distance - left.distance);
  return facets
    .map(
      ({ path, fill }) =>
        `<path d="${path}" fill="${fill}" stroke="${fill}" stroke-width="0.5" stroke-linejoin="round"/>`,
    )
    .join('');
}

function drawSection(
  { halfWidth, cornerRadius }: Section,
  attributes: string,
): string {
  return `<rect x="${-halfWidth}" y="${-halfWidth}" width="${2 * halfWidth}" height="${2 * halfWidth}" rx="${cornerRadius}" ${attributes}/>`;
}

/** Returns SVG markup of a keycap whose base is 100 units wide, centred on the origin. */
export function drawKeycap(options: KeycapOptions): string {
  const { id, color, legend } = options;
  const tone = colord(color);
  const skirt = drawSkirt(options);
  const dish: Section = { ...TOP, halfWidth: TOP.halfWidth - 4 };
  return `
    <defs>
      <linearGradient id="${id}-dish" x1="0.1" y1="0" x2="0.8" y2="1">
        <stop stop-color="${tone.darken(0.05).toHex()}"/>
        <stop offset="0.55" stop-color="${tone.lighten(0.01).toHex()}"/>
        <stop offset="1" stop-color="${tone.lighten(0.07).toHex()}"/>
      </linearGradient>
      <linearGradient id="${id}-rim" x1="1" y1="0" x2="0" y2="1">
        <stop stop-color="#fff" stop-opacity="0.2"/>
        <stop offset="1" stop-color="#fff" stop-opacity="0.85"/>
      </linearGradient>
      <linearGradient id="${id}-occlusion" x2="0" y2="1">
        <stop stop-color="#3B0A2A" stop-opacity="0"/>
        <stop offset="1" stop-color="#3B0A2A" stop-opacity="0.24"/>
      </linearGradient>
      <filter id="${id}-near"><feGaussianBlur stdDeviation="1.4"/></filter>
      <filter id="${id}-far" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="5"/></filter>
    </defs>
    <g transform="translate(1 6) ${getTransform(BASE, options)}">
      ${drawSection(BASE, `fill="#0B1020" opacity="0.42" filter="url(#${id}-far)"`)}
    </g>
    <g transform="translate(0 1.5) ${getTransform(BASE, options)}">
      ${drawSection(BASE, `fill="#0B1020" opacity="0.45" filter="url(#${id}-near)"`)}
    </g>
    <mask id="${id}-skirt" style="mask-type: alpha">${skirt}</mask>
    ${skirt}
    <rect x="-80" y="-20" width="160" height="85" fill="url(#${id}-occlusion)" mask="url(#${id}-skirt)"/>
    <g transform="${getTransform(TOP, options)}">
      ${drawSection(TOP, `fill="${tone.lighten(0.07).toHex()}" stroke="url(#${id}-rim)" stroke-width="1"`)}
      ${drawSection(dish, `fill="url(#${id}-dish)" filter="url(#${id}-near)"`)}
      ${legend}
    </g>`;
}
