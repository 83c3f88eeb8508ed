import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  findFreePort,
  startServerProcess,
} from '@test/support/subscription-server-process';

import { test as previewTest } from './fixtures';

const START_TIMEOUT_MS = 120_000;

interface WorkerFixtures {
  /** The address of a development server with an empty database. */
  apiUrl: string;
}

export const test = previewTest.extend<object, WorkerFixtures>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern here.
    async ({}, provide, { project }) => {
      const port = await findFreePort();
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'ringmark-'));
      const server = await startServerProcess(port, ['run_server.py'], {
        RINGMARK_DEV_PORT: String(port),
        RINGMARK_DEV_LAN: '0',
        RINGMARK_DEV_DATA_DIRECTORY: dataDirectory,
        RINGMARK_DEV_ALLOWED_ORIGINS: project.use.baseURL!,
      });
      await provide(server.url);
      await server.stop();
      await rm(dataDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],
});
