import path from 'node:path';

import * as esbuild from 'esbuild';

import { getAddress, LOOPBACK_HOST, PROJECT_ID } from '@/dev/ports';
import { ROOT_DIRECTORY } from '@/dev/rootDirectory';

import { getFunctionsSettings, writeEmulatorProject } from './emulatorProject';
import { startFirebaseEmulators } from './firebaseEmulators';
import { getFunctionsBuildOptions } from './functionsBundle';
import { type ReceivedEmail, startMailServer } from './mailServer';

interface LocalBackendOptions {
  /** Name of the file in reports/ that receives the output of the emulators and functions. */
  logFileName: string;
  /** The address that clients use. Any other than loopback opens the emulators to the network. */
  publicHost?: string;
  watchFunctions?: boolean;
  onEmail?: (email: ReceivedEmail) => void;
}

/** Points the Admin SDK, in this process and its children, at the emulators. */
function exportEnvironment(publicHost: string): void {
  const { parameters, secrets } = getFunctionsSettings(publicHost);
  Object.assign(process.env, parameters, secrets, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: getAddress('auth'),
    FIRESTORE_EMULATOR_HOST: getAddress('firestore'),
    FIREBASE_EMULATOR_HUB: getAddress('hub'),
    METADATA_SERVER_DETECTION: 'none',
  });
}

function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}

/**
 * Runs `task` while the emulators and the mail server are up, and stops them afterwards. The
 * task's signal aborts on Ctrl-C.
 */
export async function runWithLocalBackend(
  { logFileName, publicHost = LOOPBACK_HOST, watchFunctions, onEmail }: LocalBackendOptions,
  task: (shutdownSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  const shutdownSignal = createShutdownSignal();
  const stopFunctions: (() => void | Promise<void>)[] = [];
  try {
    stopFunctions.push(await startMailServer(onEmail));

    const projectDirectory = await writeEmulatorProject(publicHost);
    const bundler = await esbuild.context(getFunctionsBuildOptions(projectDirectory));
    stopFunctions.push(() => bundler.dispose());
    await bundler.rebuild();
    if (watchFunctions) await bundler.watch();

    const logPath = path.join(ROOT_DIRECTORY, 'reports', logFileName);
    stopFunctions.push(await startFirebaseEmulators(projectDirectory, logPath));

    exportEnvironment(publicHost);
    shutdownSignal.throwIfAborted();
    await task(shutdownSignal);
  } finally {
    for (const stop of stopFunctions.reverse()) await stop();
  }
}
