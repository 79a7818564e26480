import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/ports';
import { ROOT_DIRECTORY } from '@/dev/rootDirectory';
import { runProgram } from '@/dev/scripts/runProgram';

const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');

export function buildPreview(): Promise<void> {
  return runProgram('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: path.dirname(BUNDLE_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the output of buildPreview on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '', 'http://preview');
    readFile(path.join(BUNDLE_DIRECTORY, path.extname(pathname) ? pathname : 'index.html')).then(
      (content) => response.setHeader('Cache-Control', 'max-age=3600').end(content),
      () => response.writeHead(pathname === '/favicon.ico' ? 204 : 404).end(),
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}/`, stop: () => server.close() };
}
