// Temporary files for import and export, and the system share sheet.

export interface PickedFile {
  /** The name that the user saw in the picker. */
  name: string;
  /** The path of a temporary copy. */
  path: string;
  sizeBytes: number;
}

export interface FileStorage {
  /** Opens the system picker. Resolves to no files if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** `offset + length` must not exceed the file's size. */
  readChunk(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates an empty temporary file named `name` and returns its path. */
  createTemporaryFile(name: string): Promise<string>;
  appendChunk(path: string, chunk: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
  /** Deletes every temporary file, including the copies of picked files. */
  deleteTemporaryFiles(): Promise<void>;
}

/** Both methods resolve when the sheet closes, also if the user cancels. */
export interface ShareSheet {
  /** The receiving app can still be reading the file when this resolves. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
