import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
const LISTENING_LOG_PATTERN = /Server listening at (http:[^"]+)"/;

export type ServerProcess = {
  url: string;
  pid: number;
  /** Returns everything written to standard output and standard error so far. */
  getOutput(): string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
};

/**
 * Starts the release server on a free loopback port, with `env` over this process's environment.
 * Rejects with the server's output if it exits before it listens.
 */
export async function startServerProcess(
  env: Record<string, string>,
  entryFile = 'server/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryFile], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const terminateChild = () => child.kill('SIGTERM');
  process.once('exit', terminateChild);
  const exitCode = once(child, 'close').then(() => {
    process.off('exit', terminateChild);
    return child.exitCode;
  });

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => {
        output += chunk;
        const listeningUrl = LISTENING_LOG_PATTERN.exec(output)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
    exitCode.then(
      (code) => reject(new Error(`${entryFile} exited with code ${code}:\n${output}`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid!,
    getOutput: () => output,
    stop() {
      if (!child.killed) terminateChild();
      return exitCode;
    },
  };
}
