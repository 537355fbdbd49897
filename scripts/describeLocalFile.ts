import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { ReadableFile } from '../src/services/files';

export async function describeLocalFile(filePath: string): Promise<ReadableFile> {
  return {
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
    readRange: (offset, byteCount) =>
      buffer(createReadStream(filePath, { start: offset, end: offset + byteCount - 1 })),
  };
}
