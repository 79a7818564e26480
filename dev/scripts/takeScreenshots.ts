// Usage: npm run screenshots -- [AREA[.NAME]...] [--variant NAME]... [--language CODE] [--skip-build]
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser, BrowserContext } from 'playwright-core';

import { LANGUAGES, type Language } from '@/config/i18n';
import { ROOT_DIRECTORY } from '@/dev/rootDirectory';
import { writeContactSheets } from '@/dev/screenshots/contactSheets';
import { launchBrowser } from '@/dev/screenshots/launchBrowser';
import { loadScenarios } from '@/dev/screenshots/loadScenarios';
import { buildPreview, startPreviewServer } from '@/dev/screenshots/previewServer';
import { runScenario } from '@/dev/screenshots/runScenario';
import { SCENARIO_NOW, type Screenshot, type Variant } from '@/dev/screenshots/types';
import { DEFAULT_VARIANT, VARIANTS } from '@/dev/screenshots/variants';

import { runScript } from './runScript';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'reports', 'screenshots');

function parseLanguage(code: string): Language {
  const language = LANGUAGES.find((candidate) => candidate === code);
  if (!language) throw new Error(`language "${code}" is not one of ${LANGUAGES.join(', ')}`);
  return language;
}

function parseVariant(variantName: string): Variant {
  const variant = VARIANTS.find(({ name }) => name === variantName);
  if (!variant) {
    const names = VARIANTS.map(({ name }) => name).join(', ');
    throw new Error(`variant "${variantName}" is not one of ${names}`);
  }
  return variant;
}

async function createPhoneContext(browser: Browser, language: Language): Promise<BrowserContext> {
  const context = await browser.newContext({
    viewport: DEFAULT_VARIANT.viewport,
    locale: `${language}-ZA`,
    timezoneId: 'Africa/Johannesburg',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(15_000);
  context.setDefaultNavigationTimeout(60_000);
  await context.clock.setSystemTime(SCENARIO_NOW);
  return context;
}

runScript(async () => {
  const { values: options, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string', default: 'en' },
      variant: { type: 'string', multiple: true },
      'skip-build': { type: 'boolean' },
    },
  });
  const language = parseLanguage(options.language);
  const variants = options.variant?.map(parseVariant) ?? VARIANTS;
  const scenarios = await loadScenarios(filters);
  if (!options['skip-build']) await buildPreview();

  const browser = await launchBrowser();
  const previewServer = await startPreviewServer();
  try {
    const environment = {
      context: await createPhoneContext(browser, language),
      previewUrl: previewServer.url,
      language,
      variants,
      outputDirectory: OUTPUT_DIRECTORY,
    };
    const allScreenshots: Screenshot[] = [];
    for (const { area, scenario } of scenarios) {
      const { screenshots, errors } = await runScenario(area, scenario, environment);
      allScreenshots.push(...screenshots);
      console.log(
        [`${errors.length > 0 ? 'FAIL' : 'ok'} ${area}.${scenario.name}`, ...errors].join('\n'),
      );
      if (errors.length > 0) process.exitCode = 1;
    }
    const sheetDirectory = path.join(OUTPUT_DIRECTORY, 'sheets');
    console.log((await writeContactSheets(browser, allScreenshots, sheetDirectory)).join('\n'));
  } finally {
    await browser.close();
    previewServer.stop();
  }
});
