import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY = new URL('../../apps/server/src/main.ts', import.meta.url);

export interface ServerProcess {
  url: string;
  pid: number;
  /** Every line of standard output so far. */
  logLines: string[];
  /** Sends `signal` and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a Fastify entry, by default that of `npm start`, in its own process on a free loopback port. */
export async function startServerProcess(
  environment: Record<string, string>,
  entry = PRODUCTION_ENTRY,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entry)], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const logLines: string[] = [];
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const listeningUrl = /listening at ([^"]+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    exitCode.then(
      (code) => reject(new Error(`Exit code ${code}: ${errorOutput}${logLines.join('\n')}`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid ?? Number.NaN,
    logLines,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
