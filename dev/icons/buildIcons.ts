/** Renders the app icon, the adaptive icon layers and the splash image from their SVG sources. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../common/findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const IMAGE_SIZE = 1024;
const WHITE_MARK_STYLE = 'path { fill: white }';

const IMAGES = [
  { fileName: 'icon.png', source: 'app-icon.svg', style: '' },
  {
    fileName: 'adaptive-icon-background.png',
    source: 'app-icon.svg',
    style: 'g { display: none }',
  },
  // Android masks an adaptive icon to a circle of 61% of its width.
  {
    fileName: 'adaptive-icon-foreground.png',
    source: 'logo-mark.svg',
    style: `${WHITE_MARK_STYLE} svg { scale: 0.5 }`,
  },
  { fileName: 'splash-icon.png', source: 'logo-mark.svg', style: WHITE_MARK_STYLE },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, source, style } of IMAGES) {
    const svg = readFileSync(path.join(__dirname, source), 'utf8');
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
