import type { AppDriver } from './app-driver';

/** Opens Saved from the map, presses Import, and picks a file. */
export async function pickFile(
  app: AppDriver,
  name: string,
  content: string | Buffer
): Promise<void> {
  await app.pressButton(/^Saved/);
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import');
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer });
}
