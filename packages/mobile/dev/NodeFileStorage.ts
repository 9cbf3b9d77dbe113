// FileStorage in a temporary directory, for command-line tools and benchmarks.
import {
  appendFile,
  copyFile,
  mkdtemp,
  open,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import type { FileStorage, PickedFile } from '../src/platform/FileStorage';

export class NodeFileStorage implements FileStorage {
  private constructor(private readonly directory: string) {}

  static async createStorage(): Promise<NodeFileStorage> {
    return new NodeFileStorage(await mkdtemp(join(tmpdir(), 'wavetrail-')));
  }

  /** Makes a temporary copy, as the phone's picker does. Import deletes it. */
  async copyAsPickedFile(sourcePath: string): Promise<PickedFile> {
    const path = join(this.directory, 'picked-file');
    await copyFile(sourcePath, path);
    const { size } = await stat(path);
    return { name: basename(sourcePath), path, sizeBytes: size };
  }

  /** A command line has no picker, which is the same as cancelling one. */
  async pickFiles(): Promise<PickedFile[]> {
    return [];
  }

  readFile(path: string): Promise<Uint8Array> {
    return readFile(path);
  }

  async readChunk(
    path: string,
    offset: number,
    length: number
  ): Promise<Uint8Array> {
    const handle = await open(path);
    try {
      const chunk = new Uint8Array(length);
      await handle.read(chunk, 0, length, offset);
      return chunk;
    } finally {
      await handle.close();
    }
  }

  async createTemporaryFile(name: string): Promise<string> {
    const path = join(this.directory, name);
    await writeFile(path, '');
    return path;
  }

  appendChunk(path: string, chunk: Uint8Array): Promise<void> {
    return appendFile(path, chunk);
  }

  deleteFile(path: string): Promise<void> {
    return rm(path, { force: true });
  }

  /** Deletes the directory too, so call it last. */
  deleteTemporaryFiles(): Promise<void> {
    return rm(this.directory, { recursive: true, force: true });
  }
}
