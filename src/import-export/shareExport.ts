import type { FileLocation, Files, SharedFileType } from '../services/files';

/** Deletes earlier exports, which are copies of the user's data. */
export async function clearExports(files: Files): Promise<void> {
  for (const { name } of await files.listFiles('exports'))
    await files.deleteFile({ directory: 'exports', name });
}

/** Writes `chunks` to a file named after `title` and opens the share sheet for it. */
export async function shareExport(
  files: Files,
  title: string,
  fileType: SharedFileType,
  chunks: AsyncIterable<string>,
): Promise<void> {
  const safeTitle = title.replace(/[^\p{L}\p{N}\p{M}_-]+/gu, ' ').trim();
  const location: FileLocation = { directory: 'exports', name: `${safeTitle}.${fileType}` };
  await clearExports(files);
  try {
    await files.writeFile(location, chunks);
  } catch (error) {
    await files.deleteFile(location);
    throw error;
  }
  await files.shareFile(location, fileType);
}
