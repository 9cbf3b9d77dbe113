// react-native-fs on Node's file system, in a temporary directory.
import fs from 'node:fs';
import { tmpdir } from 'node:os';

// The space makes file URLs differ from paths.
export const CachesDirectoryPath = fs.mkdtempSync(
  `${tmpdir()}/wavetrail cache-`
);
export const DocumentDirectoryPath = CachesDirectoryPath;

export const { appendFile, readdir, readFile, stat, writeFile } = fs.promises;
export const moveFile = fs.promises.rename;
export const exists = async path => fs.existsSync(path);
export const mkdir = path => fs.promises.mkdir(path, { recursive: true });
export const unlink = path => fs.promises.rm(path, { recursive: true });
export const read = async (path, length, position, encoding) =>
  fs.readFileSync(path).toString(encoding, position, position + length);
