/** Renders the app icons, splash images and widget previews into android/ and ios/. */
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from '../preview/chromium';
import { runCommand } from '../sounds/runCommand';
import { APP_ICONS, createSilhouetteDrawable } from './appIcon';
import {
  createMediumPreview,
  createSmallPreview,
  MEDIUM_WIDTH_DP,
  PREVIEW_HEIGHT_DP,
  SMALL_WIDTH_DP,
} from './widgetPreviews';

interface ImageSpec {
  path: string;
  svg: string;
  widthPx: number;
  heightPx: number;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Thocket/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const SCHEMES_BY_QUALIFIER = {
  xxhdpi: 'light',
  'night-xxhdpi': 'dark',
} as const;
const ADAPTIVE_ICON_DP = 108;
const SPLASH_DP = 288;

function defineSquare(path: string, svg: string, sidePx: number): ImageSpec {
  return { path, svg, widthPx: sidePx, heightPx: sidePx };
}

function definePreview(path: string, svg: string, widthDp: number): ImageSpec {
  const scale = ANDROID_DENSITIES.xxhdpi;
  return {
    path,
    svg,
    widthPx: widthDp * scale,
    heightPx: PREVIEW_HEIGHT_DP * scale,
  };
}

const IMAGES: ImageSpec[] = [
  defineSquare(
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    APP_ICONS.ios,
    1024,
  ),
  defineSquare(
    `${IOS_ASSETS}/AppIcon.appiconset/icon-dark.png`,
    APP_ICONS.iosDark,
    1024,
  ),
  defineSquare(
    `${IOS_ASSETS}/AppIcon.appiconset/icon-tinted.png`,
    APP_ICONS.iosTinted,
    1024,
  ),
  ...[2, 3].map(scale =>
    defineSquare(
      `${IOS_ASSETS}/SplashIcon.imageset/splash@${scale}x.png`,
      APP_ICONS.foreground,
      SPLASH_DP * scale,
    ),
  ),
  defineSquare(
    `${ANDROID_RESOURCES}/drawable-xxhdpi/splash_icon.png`,
    APP_ICONS.foreground,
    SPLASH_DP * ANDROID_DENSITIES.xxhdpi,
  ),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    const sidePx = ADAPTIVE_ICON_DP * scale;
    return [
      defineSquare(`${prefix}_foreground.png`, APP_ICONS.foreground, sidePx),
      defineSquare(
        `${prefix}_background.png`,
        APP_ICONS.androidBackground,
        sidePx,
      ),
    ];
  }),
  ...Object.entries(SCHEMES_BY_QUALIFIER).flatMap(([qualifier, scheme]) => {
    const prefix = `${ANDROID_RESOURCES}/drawable-${qualifier}/widget`;
    return [
      definePreview(
        `${prefix}_small_preview.png`,
        createSmallPreview(scheme),
        SMALL_WIDTH_DP,
      ),
      definePreview(
        `${prefix}_medium_preview.png`,
        createMediumPreview(scheme),
        MEDIUM_WIDTH_DP,
      ),
    ];
  }),
];

runCommand(async () => {
  await writeFile(
    `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    createSilhouetteDrawable(24, 24),
  );
  await writeFile(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_monochrome.xml`,
    createSilhouetteDrawable(ADAPTIVE_ICON_DP, 52),
  );

  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  try {
    const page = await browser.newPage();
    for (const { path, svg, widthPx, heightPx } of IMAGES) {
      await page.setViewportSize({ width: widthPx, height: heightPx });
      await page.setContent(
        `<body style="margin: 0; overflow: hidden">${svg}</body>`,
      );
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${IMAGES.length} images.`);
});
