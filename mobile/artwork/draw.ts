// Writes the app's icons, its splash picture and the category icon font: npm run artwork --workspace mobile
import { chromium } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

import { launchOptions } from '../../e2e/support/browser';
import { GLYPHS } from '../src/components/base/glyphs';
import { PICTURES, WEB_ICONS } from './mark';

const ICON_FONT = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

async function drawPictures(folder: string, pictures: Record<string, { size: number; shapes: string }>): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const [name, { size, shapes }] of Object.entries(pictures)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 1024 1024" display="block">${shapes}</svg>`);
    await page.screenshot({ path: `${folder}/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

async function cutCategoryFont(): Promise<void> {
  const characters = String.fromCodePoint(...Object.values(GLYPHS));
  const font = await subsetFont(readFileSync(require.resolve(ICON_FONT)), characters, { targetFormat: 'sfnt' });
  writeFileSync('assets/fonts/CategoryIcons.ttf', font);
}

void Promise.all([drawPictures('assets/images', PICTURES), drawPictures('public/icons', WEB_ICONS), cutCategoryFont()]);
