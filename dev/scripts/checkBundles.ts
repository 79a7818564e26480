import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ID } from '@/dev/ports';
import { ROOT_DIRECTORY } from '@/dev/rootDirectory';
import { TEST_PASSWORD } from '@/dev/testLogins';

import { runScript } from './runScript';

const DEVELOPMENT_SOURCE_PATTERN = /^(\/|(\.\.\/)+)?(dev|tests)\//;

async function findHermesBundle(platform: string): Promise<string> {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bundle`);
  return path.join(directory, fileName);
}

/** Throws if a production bundle has a module from dev/ or tests/, or an emulator setting. */
async function checkBundle(bundlePath: string): Promise<void> {
  const bundle = await readFile(bundlePath);
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const findings = [
    ...sourceMap.sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...[TEST_PASSWORD, PROJECT_ID].filter((text) => bundle.includes(text)),
  ];
  const relativePath = path.relative(ROOT_DIRECTORY, bundlePath);
  if (findings.length > 0) throw new Error(`${relativePath} contains ${findings.join(', ')}`);
  console.log(`${relativePath}: ${bundle.length} bytes, no development code`);
}

runScript(async () => {
  await checkBundle(await findHermesBundle('android'));
  await checkBundle(await findHermesBundle('ios'));
  await checkBundle(path.join(ROOT_DIRECTORY, 'functions/dist/index.js'));
});
