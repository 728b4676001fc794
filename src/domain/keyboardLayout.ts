import { KEY_GRIDS, type KeyboardSize, type KeyGrid } from './design';

/** Side of one key's square cell in artwork units. All artwork is drawn in these units. */
export const KEY_UNITS = 100;

/** Dimensions of a case, in artwork units. */
export interface CaseGeometry {
  width: number;
  /** Height of the top face, excluding `depth`. */
  faceHeight: number;
  /** Height of the visible front wall. */
  depth: number;
  bezelWidth: number;
  /** Distance from the case's top-left corner to the first key cell, on both axes. */
  gridInset: number;
}

/** A keyboard scaled to a box. Lengths are dp from the case's top-left corner. */
export interface KeyboardLayout extends KeyGrid {
  width: number;
  height: number;
  keySize: number;
  gridInset: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const BEZEL_UNITS = 15;
const PLATE_MARGIN_UNITS = 6;
const CASE_DEPTH_UNITS = 13;

export function getCaseGeometry(size: KeyboardSize): CaseGeometry {
  const { columnCount, rowCount } = KEY_GRIDS[size];
  const gridInset = BEZEL_UNITS + PLATE_MARGIN_UNITS;
  return {
    width: columnCount * KEY_UNITS + 2 * gridInset,
    faceHeight: rowCount * KEY_UNITS + 2 * gridInset,
    depth: CASE_DEPTH_UNITS,
    bezelWidth: BEZEL_UNITS,
    gridInset,
  };
}

/** Returns the largest layout of a `size`-key keyboard that fits `box`. */
export function fitKeyboard(size: KeyboardSize, box: Size): KeyboardLayout {
  const { width, faceHeight, depth, gridInset } = getCaseGeometry(size);
  const height = faceHeight + depth;
  const scale = Math.min(box.width / width, box.height / height);
  return {
    ...KEY_GRIDS[size],
    width: width * scale,
    height: height * scale,
    keySize: KEY_UNITS * scale,
    gridInset: gridInset * scale,
  };
}

/** Returns the top-left corner of the cell at `keyIndex`. */
export function getKeyOrigin(layout: KeyboardLayout, keyIndex: number): Point {
  'worklet';
  const { gridInset, keySize, columnCount } = layout;
  return {
    x: gridInset + (keyIndex % columnCount) * keySize,
    y: gridInset + Math.floor(keyIndex / columnCount) * keySize,
  };
}

export function getKeyCenter(layout: KeyboardLayout, keyIndex: number): Point {
  'worklet';
  const { x, y } = getKeyOrigin(layout, keyIndex);
  return { x: x + layout.keySize / 2, y: y + layout.keySize / 2 };
}
