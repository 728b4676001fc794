import { expect, test } from '@playwright/test';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { ARTWORK } from '../src/components/scenes/artwork';
import { createFrame } from '../src/components/scenes/drawing/layers';
import { SCENES } from '../src/data/scenes';

extend([a11yPlugin]);

const TEXT_COLORS = { light: '#111827', dark: '#FFFFFF' };
const MIN_CONTRAST = 4.5;
/** The background is averaged over squares of this side in dp, about the width of a glyph. */
const CELL_SIZE = 8;

/** Sizes in dp. The header and footer heights include the safe area. */
const WINDOWS = [
  { width: 320, height: 568, headerHeight: 72, footerHeight: 88 },
  { width: 390, height: 844, headerHeight: 112, footerHeight: 128 },
  { width: 844, height: 390, headerHeight: 64, footerHeight: 72 },
  { width: 1024, height: 1366, headerHeight: 88, footerHeight: 128 },
];

function serializeLayer({ path, paint, strokeWidth }, index) {
  const { direction, colors } =
    typeof paint === 'string' ? { direction: 'solid', colors: [] } : paint;
  const stops = colors.map(
    (color, stopIndex) =>
      `<stop offset="${stopIndex / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const tag = direction === 'radial' ? 'radialGradient' : 'linearGradient';
  const end = `x2="${Number(direction !== 'vertical')}" y2="${Number(direction !== 'horizontal')}"`;
  const brush = direction === 'solid' ? paint : `url(#g${index})`;
  const style = strokeWidth
    ? `fill="none" stroke="${brush}" stroke-width="${strokeWidth}"`
    : `fill="${brush}"`;
  return `<${tag} id="g${index}" ${end}>${stops.join('')}</${tag}><path d="${path}" ${style}/>`;
}

function serializeScene(sceneId, { width, height }) {
  const frame = createFrame(width / height);
  const layers = ARTWORK[sceneId](frame).map(serializeLayer).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${frame.width} ${frame.height}">${layers}</svg>`;
}

/** Runs in the page. Returns the mean colour of each cell behind the header and the footer. */
async function sampleTextBackground({ svg, size, cellSize }) {
  const { width, height, headerHeight, footerHeight } = size;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);

  const cells = [];
  for (let y = 0; y + cellSize <= height; y += cellSize) {
    for (let x = 0; x + cellSize <= width; x += cellSize) {
      const isFooter =
        y >= height - footerHeight && Math.abs(x - width / 2) < width / 4;
      if (y < headerHeight || isFooter) {
        const { data } = context.getImageData(x, y, cellSize, cellSize);
        const [r, g, b] = [0, 1, 2].map(
          channel =>
            data
              .filter((_, index) => index % 4 === channel)
              .reduce((sum, value) => sum + value, 0) /
            cellSize ** 2,
        );
        cells.push({ x, y, color: { r, g, b } });
      }
    }
  }
  return cells;
}

for (const { id, tone } of SCENES) {
  test(`header and footer text is readable over the ${id} scene`, async ({
    page,
  }) => {
    for (const size of WINDOWS) {
      const cells = await page.evaluate(sampleTextBackground, {
        svg: serializeScene(id, size),
        size,
        cellSize: CELL_SIZE,
      });
      const failures = cells
        .map(({ x, y, color }) => ({
          x,
          y,
          contrast: colord(color).contrast(TEXT_COLORS[tone]),
        }))
        .filter(({ contrast }) => contrast < MIN_CONTRAST)
        .map(({ x, y, contrast }) => `${contrast} at ${x},${y}`);

      expect.soft(failures, `${size.width}x${size.height}`).toEqual([]);
    }
  });
}
