import { KEY_UNITS } from '../domain/keyboardLayout';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';
import { REFRESH_KEY_COLOR } from '../styles/sections';

const CASE_INSET_UNITS = 18;
const CASE_DEPTH_UNITS = 12;

const SKIRT_PATH =
  'M28 2H72Q87 2 89 16L97 80Q98 95 82 95H18Q2 95 3 80L11 16Q13 2 28 2Z';
const TOP_FACE = 'x="16" y="5" width="68" height="64" rx="13"';

const GRADIENTS = `<defs>
<linearGradient id="skirt" x1="0" y1="0" x2="0.5" y2="1">
<stop offset="0" stop-color="#1D0F33" stop-opacity="0.04"/>
<stop offset="1" stop-color="#1D0F33" stop-opacity="0.36"/>
</linearGradient>
<linearGradient id="dish" x1="0" y1="0" x2="0" y2="1">
<stop offset="0" stop-color="#FFFFFF" stop-opacity="0.02"/>
<stop offset="1" stop-color="#FFFFFF" stop-opacity="0.32"/>
</linearGradient>
</defs>`;

const STOPWATCH_LEGEND = `<g fill="none" stroke="#0B3B2B" stroke-width="4" stroke-linecap="round">
<circle cx="50" cy="40" r="14"/><path d="M50 40V32M45 19H55"/>
</g>`;

/** A contact shadow, a tapered skirt and a dished top with a rim highlight, in one key cell. */
function drawKeycap(color: string): string {
  return `<path d="${SKIRT_PATH}" transform="translate(0 4)" fill="#000000" fill-opacity="0.22"/>
<path d="${SKIRT_PATH}" fill="${color}"/>
<path d="${SKIRT_PATH}" fill="url(#skirt)"/>
<rect ${TOP_FACE} fill="${color}"/>
<rect ${TOP_FACE} fill="url(#dish)" stroke="#FFFFFF" stroke-opacity="0.5" stroke-width="1.5"/>`;
}

function createSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${GRADIENTS}${content}</svg>`;
}

export function createRefreshKeySvg(): string {
  return createSvg(
    KEY_UNITS,
    KEY_UNITS,
    drawKeycap(REFRESH_KEY_COLOR) + STOPWATCH_LEGEND,
  );
}

export function createKeyboardSvg(
  { columnCount, rowCount, capColors }: WidgetSnapshot['featuredDesign'],
  caseColor: string,
): string {
  const width = columnCount * KEY_UNITS + 2 * CASE_INSET_UNITS;
  const faceHeight = rowCount * KEY_UNITS + 2 * CASE_INSET_UNITS;
  const height = faceHeight + CASE_DEPTH_UNITS;
  const keyboardCase = `<rect width="${width}" height="${height}" rx="32" fill="${caseColor}"/>
<rect width="${width}" height="${height}" rx="32" fill="url(#skirt)"/>
<rect width="${width}" height="${faceHeight}" rx="32" fill="${caseColor}"/>
<rect x="13" y="13" width="${width - 26}" height="${faceHeight - 26}" rx="20" fill="#1E2235"/>`;
  const keycaps = capColors.map((color, keyIndex) => {
    const x = CASE_INSET_UNITS + (keyIndex % columnCount) * KEY_UNITS;
    const y = CASE_INSET_UNITS + Math.floor(keyIndex / columnCount) * KEY_UNITS;
    return `<g transform="translate(${x} ${y})">${drawKeycap(color)}</g>`;
  });
  return createSvg(width, height, keyboardCase + keycaps.join(''));
}
