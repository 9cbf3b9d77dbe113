// Paths and commands that the phone build checks share.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
/** The native projects expect every package here. */
export const MODULES_DIRECTORY = path.resolve(
  APP_DIRECTORY,
  '../../node_modules'
);

/** Runs the React Native CLI and returns its standard output. */
export function runReactNative(...commandArguments) {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

export function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function findFiles(directory, suffix) {
  return readdirSync(directory, { recursive: true })
    .filter(name => name.endsWith(suffix))
    .map(name => path.join(directory, name));
}
