import { readFile } from 'node:fs/promises';
import type { AppDriver } from './appDriver';

/** Presses Export in Settings and returns the shared file's text. */
export async function exportFile(app: AppDriver): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.tapElement('settings-export-row');
  return readFile(await (await download).path(), 'utf8');
}

/** Presses Import in Settings and picks a file with `content`. */
export async function pickImportFile(
  app: AppDriver,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapElement('settings-import-row');
  await (
    await fileChooser
  ).setFiles({
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
  await app.getElement(/^import-.*-dialog$/).waitFor();
}
