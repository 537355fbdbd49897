import type { Dialogs } from '../../src/services/dialogs';
import type { FileDirectory, FileLocation, Files, ReadableFile } from '../../src/services/files';

/** Chromium can rename a file in the origin private file system. */
type MovableFileHandle = FileSystemFileHandle & { move(name: string): Promise<void> };

async function openDirectory(name: FileDirectory): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function getFileHandle(
  { directory, name }: FileLocation,
  options?: FileSystemGetFileOptions,
) {
  return (await (await openDirectory(directory)).getFileHandle(name, options)) as MovableFileHandle;
}

function describeFile(file: File): ReadableFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readRange: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
  };
}

function pickFile(): Promise<ReadableFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () =>
      resolve(input.files?.[0] ? describeFile(input.files[0]) : null),
    );
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Keeps files in the origin private file system. The share sheet's one action downloads the file. */
export function createPreviewFiles(dialogs: Dialogs): Files {
  return {
    pickFile,
    async listFiles(directory) {
      const files: ReadableFile[] = [];
      for await (const handle of (await openDirectory(directory)).values())
        if (handle instanceof FileSystemFileHandle)
          files.push(describeFile(await handle.getFile()));
      return files;
    },
    async writeFile(location, chunks) {
      const stream = await (await getFileHandle(location, { create: true })).createWritable();
      try {
        for await (const chunk of chunks) await stream.write(chunk);
      } finally {
        await stream.close();
      }
    },
    renameFile: async (location, newName) => (await getFileHandle(location)).move(newName),
    async deleteFile({ directory, name }) {
      await (await openDirectory(directory)).removeEntry(name).catch((error: DOMException) => {
        if (error.name !== 'NotFoundError') throw error;
      });
    },
    async shareFile(location) {
      const actions = [{ value: 'save', label: 'Save to Files' }];
      if (!(await dialogs.showActionSheet({ title: location.name, actions }))) return;
      // A copy, because the app may delete the file while the download is still reading it.
      const bytes = await (await (await getFileHandle(location)).getFile()).arrayBuffer();
      const href = URL.createObjectURL(new Blob([bytes]));
      Object.assign(document.createElement('a'), { href, download: location.name }).click();
    },
  };
}
