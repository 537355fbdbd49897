import { readFile } from 'node:fs/promises';
import type { PreviewApp } from './previewApp';

/** Presses "Choose a file" and picks a file with `content`. */
export async function chooseFile(app: PreviewApp, name: string, content: string | Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(/^Choose a file/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Saves the file that the open share sheet offers, and returns its content. */
export async function saveSharedFile(app: PreviewApp) {
  const download = app.page.waitForEvent('download');
  await app.press('Save to Files');
  return readFile(await (await download).path());
}
