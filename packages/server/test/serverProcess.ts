// Runs the production bundle as a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

interface ServerProcess {
  url: string;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number>;
}

/** Requires `npm run build`. */
export function startServerProcess(
  databaseUrl: string
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['dist/server.js'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const stop = async () => {
    child.kill('SIGTERM');
    const [exitCode] = await exit;
    return exitCode;
  };
  return new Promise((resolve, reject) => {
    let lastLine = '';
    createInterface(child.stdout).on('line', line => {
      lastLine = line;
      const { msg, port } = JSON.parse(line);
      if (msg === 'Server listening') {
        resolve({ url: `http://127.0.0.1:${port}`, stop });
      }
    });
    exit.then(() => reject(new Error(`Server exited early: ${lastLine}`)));
  });
}
