/** The images in Android's widget picker. They use the artwork, theme and text of src/widgets. */
import { readFileSync } from 'node:fs';
import { CATALOG } from '../../src/data/catalog';
import { KEY_GRIDS } from '../../src/domain/design';
import { sectionTitles } from '../../src/localization/common';
import { widgetStrings } from '../../src/localization/widgets';
import type { ColorScheme } from '../../src/styles/colors';
import { fontFamilies } from '../../src/styles/typography';
import {
  createKeyboardSvg,
  createRefreshKeySvg,
} from '../../src/widgets/keycapSvg';
import {
  CARD_PADDING,
  CARD_RADIUS,
  createWidgetTheme,
  KEY_HEIGHT_RATIO,
  KEYBOARD_WIDTH,
  REFERENCE_SIDE,
  TEXT_VARIANTS,
  type WidgetTheme,
} from '../../src/widgets/widgetTheme';

export const PREVIEW_HEIGHT_DP = REFERENCE_SIDE;
export const SMALL_WIDTH_DP = REFERENCE_SIDE;
export const MEDIUM_WIDTH_DP = 336;

const TAP_COUNT = 1284;
const DESIGN_ID = 'peach_jelly';

function createTheme(scheme: ColorScheme): WidgetTheme {
  return createWidgetTheme(scheme, {
    width: REFERENCE_SIDE,
    height: REFERENCE_SIDE,
  });
}

function createFontFace(fontFamily: string): string {
  const [, styleName] = fontFamily.split('_');
  const fontPath = require.resolve(
    `@expo-google-fonts/plus-jakarta-sans/${styleName}/${fontFamily}.ttf`,
  );
  const source = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: ${fontFamily}; src: url(${source}); }`;
}

function renderText(
  theme: WidgetTheme,
  variant: keyof typeof TEXT_VARIANTS,
  text: string,
): string {
  const { fontSize, fontFamily, color } = TEXT_VARIANTS[variant];
  return `<div style="font: ${fontSize}px ${fontFamily}; color: ${theme[color]}">${text}</div>`;
}

function renderArtwork(svg: string, width: number): string {
  return `<img width="${width}" src="data:image/svg+xml,${encodeURIComponent(svg)}">`;
}

/** The tap count at the top, and `footer` at the bottom. */
function renderTextColumn(theme: WidgetTheme, footer: string): string {
  return `
    <div style="flex: 1; height: 100%; display: grid; align-content: space-between">
      <div>
        ${renderText(theme, 'counter', TAP_COUNT.toLocaleString('en'))}
        ${renderText(theme, 'caption', widgetStrings.formatTapCaption(TAP_COUNT))}
      </div>
      <div>${footer}</div>
    </div>`;
}

function createCardSvg(
  theme: WidgetTheme,
  widthDp: number,
  content: string,
): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${widthDp} ${PREVIEW_HEIGHT_DP}">
      <style>${Object.values(fontFamilies).map(createFontFace).join('')}</style>
      <foreignObject width="100%" height="100%">
        <div style="display: flex; align-items: center; box-sizing: border-box; height: 100%;
          padding: ${CARD_PADDING}px; border-radius: ${CARD_RADIUS}px;
          background: linear-gradient(135deg, ${theme.background}, ${theme.backgroundTint})">
          ${content}
        </div>
      </foreignObject>
    </svg>`;
}

export function createSmallPreview(scheme: ColorScheme): string {
  const theme = createTheme(scheme);
  const keySize = Math.round(PREVIEW_HEIGHT_DP * KEY_HEIGHT_RATIO);
  const keyRow = `
    <div style="display: flex; align-items: flex-end; justify-content: space-between">
      ${renderText(theme, 'label', sectionTitles.refresh)}
      ${renderArtwork(createRefreshKeySvg(), keySize)}
    </div>`;
  return createCardSvg(theme, SMALL_WIDTH_DP, renderTextColumn(theme, keyRow));
}

export function createMediumPreview(scheme: ColorScheme): string {
  const design = CATALOG.find(({ id }) => id === DESIGN_ID);
  if (!design) {
    throw new Error(`CATALOG has no design with id "${DESIGN_ID}"`);
  }
  const theme = createTheme(scheme);
  const footer =
    renderText(theme, 'title', design.name) +
    renderText(theme, 'caption', widgetStrings.playHint);
  const keyboardSvg = createKeyboardSvg(
    { ...design, ...KEY_GRIDS[design.size] },
    theme.keyboardCase,
  );
  return createCardSvg(
    theme,
    MEDIUM_WIDTH_DP,
    renderTextColumn(theme, footer) +
      renderArtwork(keyboardSvg, KEYBOARD_WIDTH),
  );
}
