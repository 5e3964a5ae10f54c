import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** The arguments of the start script. */
export const BUILT_ENTRY = ['--max-old-space-size=256', 'dist/main.js'];
export const SOURCE_ENTRY = ['--import', 'tsx', 'src/main.ts'];

export function runNode(nodeArguments: string[], env = {}) {
  return promisify(execFile)(process.execPath, nodeArguments, { cwd: SERVER_DIRECTORY, env });
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as { port: number };
  await once(server.close(), 'close');
  return port;
}

export function buildEnvironment({
  databaseUrl,
  smtpUrl,
  dataDirectory,
}: Record<'databaseUrl' | 'smtpUrl' | 'dataDirectory', string>) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://porchplate.example',
    AUTH_SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Porchplate <hello@porchplate.example>',
    PHOTO_DIRECTORY: path.join(dataDirectory, 'photos'),
    REGION_DIRECTORY: path.join(dataDirectory, 'region'),
  };
}

/** Starts the production entry point on loopback, and resolves when it listens. */
export async function startServerProcess(entry: string[], environment: object, port?: number) {
  port ??= await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, entry, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: String(port) },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const errorOutput = text(child.stderr);

  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes(`listening at ${url}`)) {
        resolve(undefined);
      }
    });
    errorOutput.then(output => reject(new Error(`the server exited before it listened: ${output}`)));
  });

  return {
    url,
    port,
    pid: child.pid!,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
