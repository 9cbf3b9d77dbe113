// Files and a share sheet in memory.
import type { FileStorage, ShareSheet } from '../src/platform/FileStorage';

export class MemoryFileStorage implements FileStorage, ShareSheet {
  files = new Map<string, Buffer>();
  sharedFiles = [];
  sharedTexts = [];
  private nextPickedFiles: Record<string, string | Uint8Array> = {};

  /** Sets the file that the picker returns next. */
  setPickedFile(name: string, content: string | Uint8Array) {
    this.setPickedFiles({ [name]: content });
  }

  setPickedFiles(contentsByName: Record<string, string | Uint8Array>) {
    this.nextPickedFiles = contentsByName;
  }

  async pickFiles() {
    return Object.entries(this.nextPickedFiles).map(([name, content]) => {
      const bytes = Buffer.from(content);
      this.files.set(`/picked/${name}`, bytes);
      return { name, path: `/picked/${name}`, sizeBytes: bytes.length };
    });
  }

  async readFile(path) {
    return this.files.get(path);
  }

  async readChunk(path, offset, length) {
    const content = this.files.get(path);
    if (offset + length > content.length) {
      throw new Error(`offset + length exceeds the size of ${path}.`);
    }
    return new Uint8Array(content.subarray(offset, offset + length));
  }

  async createTemporaryFile(name) {
    this.files.set(`/temporary/${name}`, Buffer.alloc(0));
    return `/temporary/${name}`;
  }

  async appendChunk(path, chunk) {
    this.files.set(path, Buffer.concat([this.files.get(path), chunk]));
  }

  async deleteFile(path) {
    this.files.delete(path);
  }

  async deleteTemporaryFiles() {
    this.files.clear();
  }

  async shareFile(path, mimeType) {
    this.sharedFiles.push({ path, mimeType, content: this.files.get(path) });
  }

  async shareText(text) {
    this.sharedTexts.push(text);
  }
}
