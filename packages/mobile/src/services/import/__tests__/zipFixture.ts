// Builds ZIP files for tests.
import { zipSync } from 'fflate';

/** `files` maps each name to text or bytes. */
export function createZip(files, level = 6) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    Buffer.from(content),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}
