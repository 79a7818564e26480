import path from 'node:path';

import escapeHtml from 'escape-html';
import type { Browser } from 'playwright-core';

import { groupBy, splitIntoBatches } from '@/domain/common/arrays';

import type { Screenshot } from './types';

const COLUMN_COUNT = 4;
const SCREENSHOTS_PER_SHEET = 8;

function createSheetHtml(screenshots: Screenshot[]): string {
  const figures = screenshots.map(
    ({ name, image }) =>
      `<figure><figcaption>${escapeHtml(name)}</figcaption>
       <img src="data:image/png;base64,${image.toString('base64')}"></figure>`,
  );
  return `<style>
    body { display: inline-grid; gap: 12px; margin: 0; padding: 12px; background: #cbd5e1;
           grid-template-columns: repeat(${Math.min(COLUMN_COUNT, screenshots.length)}, auto); }
    figure { margin: 0; font: bold 14px/24px sans-serif; }
    img { display: block; border-radius: 20px; }
  </style>${figures.join('')}`;
}

/** Writes the screenshots of each area and variant side by side, and returns the files' paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: 1700, height: 1800 } });
  const sheetPaths: string[] = [];
  const groups = groupBy(screenshots, ({ area, variantName }) => `${area}.${variantName}`);
  for (const [groupName, group] of groups) {
    for (const [sheetIndex, batch] of splitIntoBatches(group, SCREENSHOTS_PER_SHEET).entries()) {
      const sheetPath = path.join(outputDirectory, `${groupName}.${sheetIndex + 1}.png`);
      await page.setContent(createSheetHtml(batch));
      await page.locator('body').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  return sheetPaths;
}
