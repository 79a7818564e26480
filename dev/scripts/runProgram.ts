import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from '@/dev/rootDirectory';

/** Runs a program on PATH in this terminal, and rejects unless it exits with code 0. */
export async function runProgram(
  programName: string,
  programArguments: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const childProcess = spawn(programName, programArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  const [exitCode, signalName] = await once(childProcess, 'exit');
  if (exitCode !== 0) throw new Error(`${programName} exited with ${exitCode ?? signalName}`);
}
