// Usage: npm run dev -- [OPTION...], with the options of `expo start`
import { networkInterfaces } from 'node:os';

import { runWithLocalBackend } from '@/dev/emulators/localBackend';
import type { ReceivedEmail } from '@/dev/emulators/mailServer';
import { seedEmulators } from '@/dev/emulators/seed';
import { getPort, getPortOffset, LOOPBACK_HOST } from '@/dev/ports';
import { testLogins } from '@/dev/testLogins';

import { runProgram } from './runProgram';
import { runScript } from './runScript';

const expoArguments = process.argv.slice(2);

/** Returns the address at which a phone reaches this computer, or loopback without a network. */
function getPublicHost(): string {
  if (expoArguments.includes('--localhost')) return LOOPBACK_HOST;
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress ?? LOOPBACK_HOST;
}

function printEmail({ to, subject, text }: ReceivedEmail): void {
  console.log(`\nEmail to ${to.join(', ')}\nSubject: ${subject}\n\n${text}`);
}

async function runMetro(publicHost: string, signal: AbortSignal): Promise<void> {
  const env = {
    // Expo's CLI otherwise calls Expo's servers, which fails or stalls without a network.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    EXPO_PUBLIC_PORT_OFFSET: String(getPortOffset()),
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
  };
  const portArguments = ['--port', String(getPort('metro'))];
  try {
    await runProgram('expo', ['start', 'dev', ...portArguments, ...expoArguments], { env, signal });
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}

runScript(async () => {
  const publicHost = getPublicHost();
  console.log('Starting the Firebase emulators. Their log is reports/emulators.log.');
  await runWithLocalBackend(
    { logFileName: 'emulators.log', publicHost, watchFunctions: true, onEmail: printEmail },
    async (shutdownSignal) => {
      await seedEmulators();
      console.table(testLogins);
      console.log('Sign-in codes for staff, and all other emails, are printed here.');
      await runMetro(publicHost, shutdownSignal);
    },
  );
});
