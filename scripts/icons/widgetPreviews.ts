import { readFileSync } from 'node:fs';
import { drawKeycap } from './keycap';

export interface PreviewPalette {
  card: string;
  text: string;
  secondaryText: string;
  keyboardCase: string;
}

export const LIGHT_PALETTE: PreviewPalette = {
  card: '#FFFFFF',
  text: '#111827',
  secondaryText: '#5B6474',
  keyboardCase: '#DCE4F0',
};
export const DARK_PALETTE: PreviewPalette = {
  card: '#171E33',
  text: '#F1F5F9',
  secondaryText: '#9AA6BD',
  keyboardCase: '#0B1020',
};

export const PREVIEW_HEIGHT_DP = 160;
export const SMALL_WIDTH_DP = 160;
export const MEDIUM_WIDTH_DP = 336;

const PEACH_JELLY_COLORS = ['#FF8A8A', '#FFAE6B', '#FFD45E', '#FF8FC2'];

function createFontFace(weight: number, styleName: string): string {
  const fontPath = require.resolve(
    `@expo-google-fonts/plus-jakarta-sans/${styleName}/PlusJakartaSans_${styleName}.ttf`,
  );
  const source = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: Jakarta; font-weight: ${weight}; src: url(${source}); }`;
}

function drawFrontKeycap(
  x: number,
  y: number,
  width: number,
  color: string,
  legend = '',
): string {
  const keycap = drawKeycap({
    id: `key-${x}-${y}`,
    color,
    yawDegrees: 0,
    pitchDegrees: 68,
    legend,
  });
  return `<g transform="translate(${x} ${y}) scale(${width / 100})">${keycap}</g>`;
}

function createCardSvg(
  widthDp: number,
  palette: PreviewPalette,
  content: string,
): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${widthDp} ${PREVIEW_HEIGHT_DP}"
      font-family="Jakarta" font-size="13" font-weight="600" fill="${palette.text}">
      <style>${createFontFace(600, '600SemiBold')}${createFontFace(700, '700Bold')}</style>
      <rect width="100%" height="100%" rx="22" fill="${palette.card}"/>
      <text x="16" y="44" font-size="30" font-weight="700">1,284</text>
      <text x="16" y="63" fill="${palette.secondaryText}">taps today</text>
      ${content}
    </svg>`;
}

export function createSmallPreview(palette: PreviewPalette): string {
  const legend =
    '<text y="8" text-anchor="middle" font-size="24" font-weight="700" fill="#111827">30s</text>';
  return createCardSvg(
    SMALL_WIDTH_DP,
    palette,
    `<text x="16" y="141">Refresh</text>${drawFrontKeycap(112, 108, 64, '#4ADEA5', legend)}`,
  );
}

export function createMediumPreview(palette: PreviewPalette): string {
  const keycaps = PEACH_JELLY_COLORS.map((color, keyIndex) =>
    drawFrontKeycap(
      228 + (keyIndex % 2) * 56,
      49 + Math.floor(keyIndex / 2) * 55,
      53,
      color,
    ),
  );
  return createCardSvg(
    MEDIUM_WIDTH_DP,
    palette,
    `<text x="16" y="122" font-size="17" font-weight="700">Peach Jelly</text>
     <text x="16" y="141" fill="${palette.secondaryText}">Tap to play</text>
     <rect x="192" y="16" width="128" height="128" rx="16" fill="${palette.keyboardCase}"/>
     ${keycaps.join('')}`,
  );
}
