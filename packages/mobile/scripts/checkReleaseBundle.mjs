// Builds a release bundle, asserts that it holds no development or test code,
// and compiles it to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import {
  APP_DIRECTORY,
  MODULES_DIRECTORY,
  readJson,
  runReactNative,
} from './project.mjs';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', '__tests__', 'e2e', 'bench'];

/** The compilers that Gradle's hermesCommand selects from. */
const HERMESC_PATHS = {
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function isDevelopmentSource(sourcePath) {
  const segments = path.relative(APP_DIRECTORY, sourcePath).split(path.sep);
  return (
    !segments.includes('node_modules') &&
    segments.some(segment => DEVELOPMENT_DIRECTORIES.includes(segment))
  );
}

export function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=${outputDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`
  );

  const { sources } = readJson(sourceMapPath);
  assert.ok(
    sources.includes(path.join(APP_DIRECTORY, 'index.js')),
    `The ${platform} source map does not list index.js.`
  );
  const developmentSources = sources.filter(isDevelopmentSource);
  assert.equal(
    developmentSources.length,
    0,
    `The ${platform} release bundle contains ${developmentSources.join(', ')}.`
  );

  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  const hermescPath = path.join(
    MODULES_DIRECTORY,
    HERMESC_PATHS[process.platform]
  );
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `Release bundle for ${platform}: ${sources.length} modules, ${sizeMb} MB of bytecode.`
  );
}
