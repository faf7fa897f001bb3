// Renders the app's icons and splash image from logo.svg: npx tsx dev/tools/renderIcons.ts
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { chromiumOptions } from '../../e2e/support/chromium';

const FOLDER = 'src/assets/images';
const TEAL = '#007c8c';

/** `share` is the logo's part of the width. Android crops an adaptive icon to its middle 61 %. */
const IMAGES = [
  { name: 'icon', pixels: 1024, share: 0.72, background: TEAL },
  { name: 'adaptiveIcon', pixels: 1024, share: 0.48 },
  { name: 'monochromeIcon', pixels: 1024, share: 0.48, white: true },
  { name: 'notificationIcon', pixels: 96, share: 0.96, white: true },
  { name: 'splash', pixels: 1024, share: 0.72 },
];

const logo = await readFile(`${FOLDER}/logo.svg`, 'utf8');
const browser = await chromium.launch(chromiumOptions);
try {
  for (const { name, pixels, share, background, white } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'} }
        svg { width: ${share * 100}vw; filter: ${white ? 'brightness(0) invert(1)' : 'none'} }
      </style>${logo}`);
    await page.screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: !background });
  }
} finally {
  await browser.close();
}
