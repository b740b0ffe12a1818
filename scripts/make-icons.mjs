import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium.js';
import { toVectorDrawable } from './icons/vector-drawable.mjs';
import { readProjectFile, writeProjectFile } from './project.mjs';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Stagebell/Images.xcassets';

// Squares of the icon's grid.
const WHOLE_GRID = { origin: 0, side: 108 };
const LAUNCHER = { origin: 18, side: 72 };
const MARK = { origin: 24, side: 60 };

const LEGACY_ICON_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_MARK_PT = 160;

const PICTURES = [
  // The App Store refuses an icon that has an alpha channel.
  {
    path: `${IOS}/AppIcon.appiconset/icon.png`,
    crop: LAUNCHER,
    px: 1024,
    opaque: true,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    crop: MARK,
    px: LAUNCH_MARK_PT * scale,
    css: 'rect { display: none }',
  })),
  ...Object.entries(LEGACY_ICON_PX).map(([density, px]) => ({
    path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    crop: LAUNCHER,
    px,
    css: 'svg { border-radius: 50%; scale: 0.92 }',
  })),
];

const DRAWABLES = [
  { path: `${ANDROID}/drawable/ic_mark.xml`, crop: WHOLE_GRID, dp: 108 },
  { path: `${ANDROID}/drawable/ic_notification.xml`, crop: MARK, dp: 24 },
];

const icon = readProjectFile('src/assets/icon.svg');

const renderPng = async (page, { crop, px, css = '', opaque = false }) => {
  const viewBox = [crop.origin, crop.origin, crop.side, crop.side].join(' ');
  await page.setViewportSize({ width: px, height: px });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${icon}`,
  );
  await page
    .locator('svg')
    .evaluate((svg, box) => svg.setAttribute('viewBox', box), viewBox);
  return page.screenshot({ omitBackground: !opaque });
};

const readPaths = async page => {
  await page.setContent(icon);
  return page
    .locator('path')
    .evaluateAll(paths =>
      paths.map(path =>
        [...path.attributes].map(({ name, value }) => [name, value]),
      ),
    );
};

const browser = await chromium.launch(chromiumOptions());
try {
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    writeProjectFile(picture.path, await renderPng(page, picture));
    console.log(picture.path);
  }
  const paths = await readPaths(page);
  for (const { path, crop, dp } of DRAWABLES) {
    writeProjectFile(path, toVectorDrawable(paths, crop, dp));
    console.log(path);
  }
} finally {
  await browser.close();
}
