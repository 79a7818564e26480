import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  getAddress,
  getFunctionsBaseUrl,
  getPort,
  getPortOffset,
  LOOPBACK_HOST,
} from '@/dev/ports';
import { ROOT_DIRECTORY } from '@/dev/rootDirectory';
import firebaseConfig from '@/firebase.json';
import functionsPackage from '@/functions/package.json';

/** Returns the local values of the functions' parameters and secrets. */
export function getFunctionsSettings(publicHost: string): {
  parameters: Record<string, string>;
  secrets: Record<string, string>;
} {
  return {
    parameters: {
      MAIL_FROM: 'Khono <no-reply@khono.test>',
      PUBLIC_BASE_URL: getFunctionsBaseUrl(publicHost),
    },
    secrets: {
      SMTP_URL: `smtp://${getAddress('smtp')}`,
      SIGNING_KEY: 'signing-key-for-the-local-emulators',
    },
  };
}

function formatDotenv(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

function createFirebaseConfig(publicHost: string): object {
  const clientFacingHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: { source: '.', runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host: clientFacingHost, port: getPort('auth') },
      functions: { host: clientFacingHost, port: getPort('functions') },
      firestore: {
        host: clientFacingHost,
        port: getPort('firestore'),
        websocketPort: getPort('firestoreWebSocket'),
      },
      hub: { host: LOOPBACK_HOST, port: getPort('hub') },
      logging: { host: LOOPBACK_HOST, port: getPort('logging') },
      eventarc: { host: LOOPBACK_HOST, port: getPort('eventarc') },
      tasks: { host: LOOPBACK_HOST, port: getPort('tasks') },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * Writes a Firebase project for the current port offset and returns its directory. The CLI reads
 * ports and secrets only from files, so each concurrent instance needs a directory of its own.
 */
export async function writeEmulatorProject(publicHost: string): Promise<string> {
  const directory = path.join(ROOT_DIRECTORY, 'functions', 'dist', `emulator-${getPortOffset()}`);
  const { parameters, secrets } = getFunctionsSettings(publicHost);
  const { dependencies } = functionsPackage;
  const contentByFileName = {
    'firebase.json': JSON.stringify(createFirebaseConfig(publicHost)),
    'package.json': JSON.stringify({ main: 'index.js', dependencies }),
    '.env.local': formatDotenv(parameters),
    '.secret.local': formatDotenv(secrets),
  };
  await mkdir(directory, { recursive: true });
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await writeFile(path.join(directory, fileName), content);
  }
  return directory;
}
