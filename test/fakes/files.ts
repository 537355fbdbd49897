import type { FileLocation, Files, ReadableFile } from '../../src/services/files';

export interface FakeFiles extends Files {
  /** The files that `shareFile` received, oldest first. */
  sharedFiles: ReadableFile[];
  /** Sets what the next `pickFile` returns. Without it, the picker is cancelled. */
  setPickedFile(file: ReadableFile): void;
  /** While set, `writeFile` rejects after its first chunk. */
  setDiskFull(isFull: boolean): void;
}

export function createReadableFile(name: string, content: string | Uint8Array): ReadableFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    byteCount: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

export function createFakeFiles(): FakeFiles {
  const directories = { exports: new Map<string, string>(), backups: new Map<string, string>() };
  const sharedFiles: ReadableFile[] = [];
  let pickedFile: ReadableFile | null = null;
  let isDiskFull = false;

  function readText({ directory, name }: FileLocation): string {
    const text = directories[directory].get(name);
    if (text === undefined) throw new Error(`${directory}/${name} does not exist`);
    return text;
  }

  return {
    sharedFiles,
    setPickedFile: (file) => {
      pickedFile = file;
    },
    setDiskFull: (isFull) => {
      isDiskFull = isFull;
    },
    async pickFile() {
      const file = pickedFile;
      pickedFile = null;
      return file;
    },
    async listFiles(directory) {
      return [...directories[directory]].map(([name, text]) => createReadableFile(name, text));
    },
    async writeFile(location, chunks) {
      directories[location.directory].set(location.name, '');
      for await (const chunk of chunks) {
        directories[location.directory].set(location.name, readText(location) + chunk);
        if (isDiskFull) throw new Error('No space left on device');
      }
    },
    async renameFile(location, newName) {
      const directory = directories[location.directory];
      if (directory.has(newName)) throw new Error(`${newName} already exists`);
      directory.set(newName, readText(location));
      directory.delete(location.name);
    },
    async deleteFile({ directory, name }) {
      directories[directory].delete(name);
    },
    async shareFile(location) {
      sharedFiles.push(createReadableFile(location.name, readText(location)));
    },
  };
}
