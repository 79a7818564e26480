import type { BuildOptions } from 'esbuild';

import { ROOT_DIRECTORY } from '@/dev/rootDirectory';
import functionsPackage from '@/functions/package.json';

/** Inlines domain/ and its libraries, so that the deployed package installs on its own. */
export function getFunctionsBuildOptions(outputDirectory: string): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['functions/src/index.ts'],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(functionsPackage.dependencies),
  };
}
