// Renders assets/mark.svg to the PNG files that app.json names. Run it after changing the mark.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { launchChromium } from './support/chromium.mjs';

const ASSET_DIRECTORY = new URL('../assets/', import.meta.url);
const BACKGROUND = '#2F6FEB';

const ICONS = [
  { name: 'icon', size: 1024, markPercent: 58, background: BACKGROUND },
  // Android masks everything outside a centred circle of 61% of the width.
  { name: 'adaptiveIcon', size: 1024, markPercent: 40 },
  // Android 12 masks the splash icon with a circle, which a rounded square at this size fits.
  { name: 'splashIcon', size: 512, markPercent: 58, background: BACKGROUND, radiusPercent: 28 },
  { name: 'notificationIcon', size: 96, markPercent: 84 },
];

function createPage(mark, { markPercent, background = 'none', radiusPercent = 0 }) {
  return `<body style="margin: 0">
    <div style="height: 100vh; display: grid; place-items: center;
                background: ${background}; border-radius: ${radiusPercent}%">
      <div style="display: grid; width: ${markPercent}%">${mark}</div>
    </div>
  </body>`;
}

const mark = await readFile(new URL('mark.svg', ASSET_DIRECTORY), 'utf8');
const browser = await launchChromium();
try {
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(createPage(mark, icon));
    const path = fileURLToPath(new URL(`${icon.name}.png`, ASSET_DIRECTORY));
    await page.screenshot({ path, omitBackground: true });
  }
} finally {
  await browser.close();
}
