import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileDirectory, FileLocation, Files, ReadableFile } from '../services/files';

const SHARE_OPTIONS = {
  csv: { UTI: 'public.comma-separated-values-text', mimeType: 'text/csv' },
  json: { UTI: 'public.json', mimeType: 'application/json' },
  vcf: { UTI: 'public.vcard', mimeType: 'text/vcard' },
};

function openDirectory(name: FileDirectory): Directory {
  const directory = new Directory(name === 'backups' ? Paths.document : Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

function getFile({ directory, name }: FileLocation): File {
  return new File(openDirectory(directory), name);
}

async function readRange(file: File, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

function describeFile(file: File): ReadableFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    readRange: (offset, byteCount) => readRange(file, offset, byteCount),
  };
}

export const deviceFiles: Files = {
  async pickFile() {
    // No type filter: mail and cloud apps often give a CSV or vCard file a generic type.
    const pickResult = await File.pickFileAsync();
    return pickResult.canceled ? null : describeFile(pickResult.result);
  },
  async listFiles(directory) {
    return openDirectory(directory)
      .list()
      .filter((entry) => entry instanceof File)
      .map(describeFile);
  },
  async writeFile(location, chunks) {
    const file = getFile(location);
    file.create({ overwrite: true });
    for await (const chunk of chunks) await file.write(chunk, { append: true });
  },
  async renameFile(location, newName) {
    getFile(location).rename(newName);
  },
  async deleteFile(location) {
    const file = getFile(location);
    if (file.exists) file.delete();
  },
  shareFile: (location, fileType) => shareAsync(getFile(location).uri, SHARE_OPTIONS[fileType]),
};
