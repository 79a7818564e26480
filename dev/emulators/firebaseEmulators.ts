import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_ID } from '@/dev/ports';

const CLI_ENVIRONMENT = {
  // These skip the CLI's update checks, which delay a start without a network.
  CI: 'true',
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The emulator starts a process for each concurrent invocation, up to this number.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  NODE_COMPILE_CACHE: path.join(tmpdir(), 'node-compile-cache'),
};

/** Starts the emulators, waits until they are ready, and returns a function that stops them. */
export async function startFirebaseEmulators(
  projectDirectory: string,
  logPath: string,
): Promise<() => Promise<void>> {
  await mkdir(path.dirname(logPath), { recursive: true });
  const logStream = createWriteStream(logPath);
  // The hub's locator file is named after the project id, so instances cannot share TMPDIR.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'khono-'));

  const cliProcess = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: projectDirectory,
      env: { ...CLI_ENVIRONMENT, ...process.env, TMPDIR: temporaryDirectory },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Keeps Ctrl-C from reaching the CLI: after a second signal it leaves Java running.
      detached: true,
    },
  );
  cliProcess.stdout.pipe(logStream, { end: false });
  cliProcess.stderr.pipe(logStream, { end: false });

  const exited = once(cliProcess, 'exit').finally(() =>
    rm(temporaryDirectory, { recursive: true, force: true }),
  );
  await new Promise<void>((resolve, reject) => {
    createInterface(cliProcess.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
    });
    exited.then(
      ([exitCode]) => reject(new Error(`firebase exited with code ${exitCode}; see ${logPath}`)),
      (cause) => reject(new Error('Cannot run firebase; install the Firebase CLI', { cause })),
    );
  });

  return async () => {
    cliProcess.kill('SIGINT');
    await exited;
  };
}
