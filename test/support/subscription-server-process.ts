import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const POLL_INTERVAL_MS = 200;

export interface ServerProcess {
  readonly url: string;
  stop(): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Runs a Python script of dev/server, and waits until `port` is healthy. */
export async function startServerProcess(
  port: number,
  [scriptName, ...scriptArguments]: [string, ...string[]],
  environment: Record<string, string> = {}
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    'poetry',
    ['run', 'python', `../dev/server/${scriptName}`, ...scriptArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'ignore', 'pipe'],
    }
  );
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  await once(child, 'spawn');
  const closed = once(child, 'close');
  const terminate = () => void child.kill();
  process.once('exit', terminate);

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) {
      throw new Error(`${scriptName} exited at start-up:\n${errorOutput}`);
    }
    await delay(POLL_INTERVAL_MS);
  }

  return {
    url,
    async stop() {
      process.off('exit', terminate);
      terminate();
      await closed;
    },
  };
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false
  );
}
