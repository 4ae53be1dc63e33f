// Draws every icon and the splash image from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM } from './lib/chromium.mjs';
import { inRoot } from './lib/run.mjs';

const read = (file) => readFileSync(inRoot(file), 'utf8');
const TEAL = JSON.parse(read('app.json')).expo.android.adaptiveIcon.backgroundColor;

/** `mark` is its share of the side: Android's masks keep the middle 61%, a browser's 80%. */
const PICTURES = [
  { file: 'assets/images/icon.png', side: 1024, mark: 76, ground: TEAL },
  { file: 'assets/images/adaptive-icon.png', side: 1024, mark: 54, ground: 'none' },
  { file: 'assets/images/splash-icon.png', side: 512, mark: 66, ground: 'none' },
  { file: 'assets/images/favicon.png', side: 192, mark: 84, ground: TEAL, radius: 22 },
  { file: 'public/icons/192.png', side: 192, mark: 70, ground: TEAL },
  { file: 'public/icons/512.png', side: 512, mark: 70, ground: TEAL },
];

const browser = await chromium.launch(CHROMIUM);
const page = await browser.newPage();
for (const { file, side, mark, ground, radius = 0 } of PICTURES) {
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(`
    <style>body { margin: 0 } svg { width: ${mark}% }</style>
    <div style="height: 100vh; display: grid; place-items: center; background: ${ground}; border-radius: ${radius}%">
      ${read('assets/mark.svg')}
    </div>`);
  await page.screenshot({ path: inRoot(file), omitBackground: ground === 'none' || radius > 0 });
}
await browser.close();
