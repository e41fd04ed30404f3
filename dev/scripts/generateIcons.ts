// Renders the app icons, the notification icon and the splash logo from src/assets/logo.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runScript } from './commands';
import { ROOT_DIRECTORY } from './paths';
import { getChromiumPath } from './prerequisites';

const LOGO_SIZE = 96;
const LOGO_SHAPES = readFileSync(path.join(ROOT_DIRECTORY, 'src/assets/logo.svg'), 'utf8').replace(
  /<\/?svg[^>]*>/g,
  '',
);

const VARIANTS = {
  rounded: LOGO_SHAPES,
  square: `<style>rect { rx: 0 }</style>${LOGO_SHAPES}`,
  foreground: `<style>rect { display: none }</style>${LOGO_SHAPES}`,
  monochrome: `
    <style>mask rect, mask circle { fill: black } [stroke] { stroke: white }</style>
    <mask id="shapes">${LOGO_SHAPES}</mask>
    <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white" mask="url(#shapes)" />`,
};

interface Icon {
  filePath: string;
  variant: keyof typeof VARIANTS;
  sizePixels: number;
  /** The logo's width divided by the image's. */
  logoRatio: number;
}

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ANDROID_RESOURCES = [
  { type: 'mipmap', name: 'ic_launcher', variant: 'rounded', sizeDp: 48, logoDp: 44 },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    variant: 'foreground',
    sizeDp: 108,
    logoDp: 68,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    variant: 'monochrome',
    sizeDp: 108,
    logoDp: 68,
  },
  { type: 'drawable', name: 'ic_notification', variant: 'monochrome', sizeDp: 24, logoDp: 31 },
  { type: 'drawable', name: 'splash_logo', variant: 'rounded', sizeDp: 288, logoDp: LOGO_SIZE },
] as const;

const ANDROID_ICONS = Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
  ANDROID_RESOURCES.map(({ type, name, variant, sizeDp, logoDp }): Icon => ({
    filePath: `android/app/src/main/res/${type}-${density}/${name}.png`,
    variant,
    sizePixels: sizeDp * scale,
    logoRatio: logoDp / sizeDp,
  })),
);

const IOS_ICONS: Icon[] = [
  // Xcode derives every other size from this one.
  {
    filePath: 'ios/Vigie/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    variant: 'square',
    sizePixels: 1024,
    logoRatio: 1,
  },
  ...[2, 3].map((scale): Icon => ({
    filePath: `ios/Vigie/Images.xcassets/SplashLogo.imageset/SplashLogo@${scale}x.png`,
    variant: 'rounded',
    sizePixels: LOGO_SIZE * scale,
    logoRatio: 1,
  })),
];

function createIconHtml({ variant, logoRatio }: Icon): string {
  const viewSize = LOGO_SIZE / logoRatio;
  const origin = (LOGO_SIZE - viewSize) / 2;
  const viewBox = [origin, origin, viewSize, viewSize].join(' ');
  return `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${VARIANTS[variant]}</svg>`;
}

runScript(async () => {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const icon of [...ANDROID_ICONS, ...IOS_ICONS]) {
      await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, icon.filePath),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
});
