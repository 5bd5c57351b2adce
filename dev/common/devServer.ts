import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const READY_LINE_PATTERN = /Laydown dev server: (\S+)/;

export interface DevServer {
  url: string;
  killProcess: () => Promise<void>;
}

/** Builds the dev server into `outputDirectory` and returns the executable's path. */
export function buildDevServer(outputDirectory: string): string {
  const executablePath = path.join(outputDirectory, 'laydown-dev');
  execFileSync('go', ['build', '-o', executablePath, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  return executablePath;
}

/** Resolves once the server listens. */
export async function startDevServer(
  executablePath: string,
  environment: Record<string, string>,
): Promise<DevServer> {
  const serverProcess = spawn(executablePath, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    serverProcess.on('exit', (exitCode) =>
      reject(new Error(`dev server exited with code ${exitCode}`)),
    );
    createInterface(serverProcess.stdout).on('line', (line) => {
      const listeningUrl = READY_LINE_PATTERN.exec(line)?.[1];
      if (listeningUrl !== undefined) {
        resolve(listeningUrl);
      }
    });
  });
  return {
    url,
    async killProcess() {
      serverProcess.kill('SIGKILL');
      await exit;
    },
  };
}
