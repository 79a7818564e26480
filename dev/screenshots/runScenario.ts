import path from 'node:path';

import type { BrowserContext, Page } from 'playwright-core';

import { i18n, type Language } from '@/config/i18n';

import { AppDriver } from './AppDriver';
import type { Scenario, Screenshot, Variant } from './types';
import { DEFAULT_VARIANT } from './variants';

const SAFE_AREA_INSETS = { top: 32, bottom: 20, left: 0, right: 0 };
const RELAYOUT_TIME_MS = 300;

export interface ScenarioEnvironment {
  context: BrowserContext;
  previewUrl: string;
  language: Language;
  variants: Variant[];
  outputDirectory: string;
}

async function applyVariant(
  page: Page,
  { colorScheme, viewport, fontScale = 1 }: Variant,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => globalThis.scenarioRuntime.setFontScale(scale), fontScale);
  await page.waitForTimeout(RELAYOUT_TIME_MS);
}

async function openApp(page: Page, previewUrl: string, scenario: Scenario): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript(`globalThis.scenarioSetup = ${JSON.stringify(scenario)};`);
  await page.goto(previewUrl + (scenario.path ?? ''));
  // A phone draws no focus ring around a text field.
  await page.addStyleTag({ content: '* { outline: none !important; }' });
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor({ timeout: 60_000 });
}

/** Runs a scenario on a fresh page. An exception or console error is returned, not thrown. */
export async function runScenario(
  area: string,
  scenario: Scenario,
  { context, previewUrl, language, variants, outputDirectory }: ScenarioEnvironment,
): Promise<{ screenshots: Screenshot[]; errors: string[] }> {
  const screenshots: Screenshot[] = [];
  const errors: string[] = [];
  const page = await context.newPage();
  const uncaughtException = new Promise((_, reject) =>
    page.on('pageerror', (error) => reject(error.stack)),
  );
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  async function saveScreenshots(name: string): Promise<void> {
    for (const variant of variants) {
      await applyVariant(page, variant);
      const variantName = `${language}-${variant.name}`;
      const filePath = path.join(outputDirectory, `${area}.${name}.${variantName}.png`);
      screenshots.push({
        area,
        name,
        variantName,
        image: await page.screenshot({ path: filePath }),
      });
    }
    if (variants.at(-1) !== DEFAULT_VARIANT) await applyVariant(page, DEFAULT_VARIANT);
  }

  async function driveApp(): Promise<void> {
    const app = new AppDriver(page, i18n.getFixedT(language), saveScreenshots);
    await openApp(page, previewUrl, scenario);
    await scenario.run?.(app);
    if (screenshots.length === 0) await app.capture(scenario.name);
  }

  try {
    await Promise.race([driveApp(), uncaughtException]);
  } catch (error) {
    const filePath = path.join(outputDirectory, 'failures', `${area}.${scenario.name}.png`);
    errors.push(`${error}\nThe screen at that point: ${filePath}`);
    await page.screenshot({ path: filePath });
  }
  await page.close();
  return { screenshots, errors };
}
