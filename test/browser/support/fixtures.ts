import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './app-driver';
import type { MapDriver } from './map-driver';

interface Fixtures {
  app: AppDriver;
  map: MapDriver;
  /** Any entry left here at the end of a test fails it. */
  consoleErrors: string[];
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, provide) => provide(new AppDriver(page)),
  map: ({ app }, provide) => provide(app.map),
  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
