import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves to the standard output. Rejects with the standard error when the exit code is not 0. */
export async function runCommand(command: string, args: string[], variables: NodeJS.ProcessEnv = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    env: { ...process.env, ...variables },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}
