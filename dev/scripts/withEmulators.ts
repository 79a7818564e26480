// Usage: tsx dev/scripts/withEmulators.ts PROGRAM [ARGUMENT...]
import { runWithLocalBackend } from '@/dev/emulators/localBackend';
import { getPortOffset, TEST_PORT_OFFSET } from '@/dev/ports';

import { runProgram } from './runProgram';
import { runScript } from './runScript';

runScript(async () => {
  const [programName, ...programArguments] = process.argv.slice(2);
  if (!programName) throw new Error('Usage: npm run with-emulators -- PROGRAM [ARGUMENT...]');

  process.env.KHONO_PORT_OFFSET = String(getPortOffset() + TEST_PORT_OFFSET);
  await runWithLocalBackend({ logFileName: 'emulators-test.log' }, (signal) =>
    runProgram(programName, programArguments, { signal }),
  );
});
