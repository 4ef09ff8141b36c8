import { readFileSync } from 'node:fs';
import path from 'node:path';

import { tones } from '@/constants/tokens';
import { launchChromium } from '@/dev/server/chromium';
import { PROJECT_DIRECTORY } from '@/dev/server/expoCli';

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const ICON_SIZE_PX = 1024;

const ICONS = [
  { fileName: 'icon.png', background: tones.papers.accent, scale: 1 },
  // Android masks an adaptive icon to the central two thirds.
  { fileName: 'adaptive-icon.png', background: 'transparent', scale: 0.66 },
];

/** Renders `assets/icon.svg` to the PNG files that the app config names. */
async function writeIcons(): Promise<void> {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const { fileName, background, scale } of ICONS) {
    await page.setContent(
      `<body style="margin:0;background:${background}"><div style="display:grid;scale:${scale}">${svg}</div>`,
    );
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
