// Temporary files in memory. Sharing a file downloads it.
import type {
  FileStorage,
  PickedFile,
  ShareSheet,
} from '../../src/platform/FileStorage';
import type { PdfPrinter } from '../../src/platform/PdfPrinter';
import { showConfirmation } from './dialogs/showConfirmation';

function openFilePicker(): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export class BrowserFileStorage implements FileStorage, ShareSheet, PdfPrinter {
  private readonly files = new Map<string, File>();

  async pickFiles(): Promise<PickedFile[]> {
    const files = await openFilePicker();
    return files.map(file => ({
      name: file.name,
      path: this.addFile(file),
      sizeBytes: file.size,
    }));
  }

  async readChunk(
    path: string,
    offset: number,
    length: number
  ): Promise<Uint8Array> {
    const chunk = this.getFile(path).slice(offset, offset + length);
    return new Uint8Array(await chunk.arrayBuffer());
  }

  async createTemporaryFile(name: string): Promise<string> {
    return this.addFile(new File([], name));
  }

  async appendChunk(path: string, chunk: Uint8Array): Promise<void> {
    const file = this.getFile(path);
    this.files.set(path, new File([file, chunk.slice()], file.name));
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.files.clear();
  }

  /** A page cannot print to a file, so the document stays HTML. */
  async printDocument(html: string, outputPath: string): Promise<void> {
    const name = this.getFile(outputPath).name.replace(/pdf$/, 'html');
    this.files.set(outputPath, new File([html], name));
  }

  async shareFile(path: string): Promise<void> {
    const file = this.getFile(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  async shareText(text: string): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: 'Share',
      message: text,
      confirmLabel: 'Copy',
      cancelLabel: 'Close',
    });
    if (isConfirmed) {
      await navigator.clipboard.writeText(text);
    }
  }

  getFile(path: string): File {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`No temporary file has the path "${path}".`);
    }
    return file;
  }

  private addFile(file: File): string {
    const path = `/${crypto.randomUUID()}/${file.name}`;
    this.files.set(path, file);
    return path;
  }
}
