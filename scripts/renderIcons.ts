/** Renders the app icons and the splash image in apps/mobile/assets from the logo's paths. */
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { LOGO_PATHS, LOGO_TILE_COLOR } from '../apps/mobile/src/ui/logoPaths';
import { findChromium } from './chromium';

const ASSETS_DIRECTORY = 'apps/mobile/assets';

interface Rendition {
  pixelSize: number;
  /** Units of space around the 64-unit mark. Android crops the outer third of an adaptive icon. */
  margin?: number;
  tileRadius?: number;
  isMonochrome?: boolean;
}

const ROUNDED_TILE: Rendition = { pixelSize: 512, tileRadius: 15 };

const RENDITIONS: Record<string, Rendition> = {
  'icon.png': { pixelSize: 1024, tileRadius: 0 },
  'adaptive-icon.png': { pixelSize: 1024, margin: 18 },
  'monochrome-icon.png': { pixelSize: 1024, margin: 18, isMonochrome: true },
  'notification-icon.png': { pixelSize: 96, margin: -6, isMonochrome: true },
  'splash-icon.png': ROUNDED_TILE,
};

function buildSvg({ pixelSize, margin = 0, tileRadius, isMonochrome }: Rendition): string {
  const tile =
    tileRadius === undefined ? '' : `<rect width="64" height="64" rx="${tileRadius}" fill="${LOGO_TILE_COLOR}"/>`;
  const paths = LOGO_PATHS.map(
    ({ outline, color }) => `<path d="${outline}" fill="${isMonochrome ? '#FFFFFF' : color}"/>`,
  );
  const viewBox = [-margin, -margin, 64 + 2 * margin, 64 + 2 * margin].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${tile}${paths.join('')}</svg>\n`;
}

async function renderIcons() {
  writeFileSync(`${ASSETS_DIRECTORY}/logo.svg`, buildSvg(ROUNDED_TILE));
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [fileName, rendition] of Object.entries(RENDITIONS)) {
    await page.setContent(buildSvg(rendition));
    await page.locator('svg').screenshot({ path: `${ASSETS_DIRECTORY}/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
