/** `exports` is a cache that the system may clear. `backups` is permanent. */
export type FileDirectory = 'exports' | 'backups';

export interface FileLocation {
  directory: FileDirectory;
  name: string;
}

export interface ReadableFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Returns `byteCount` bytes from `offset` on, or fewer at the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export type SharedFileType = 'csv' | 'json' | 'vcf';

export interface Files {
  /** Shows the document picker. Resolves to null if the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  listFiles(directory: FileDirectory): Promise<ReadableFile[]>;
  /** Replaces the file with `chunks` as UTF-8. A failure can leave a partial file. */
  writeFile(location: FileLocation, chunks: AsyncIterable<string>): Promise<void>;
  /** Rejects if a file named `newName` exists. */
  renameFile(location: FileLocation, newName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
  /** Shows the share sheet. It resolves in the same way whether or not the user shares. */
  shareFile(location: FileLocation, fileType: SharedFileType): Promise<void>;
}
