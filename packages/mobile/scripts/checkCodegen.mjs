// Runs codegen, and asserts that the native sources name every method of the
// generated specs. It compares names only: nothing is compiled.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  APP_DIRECTORY,
  findFiles,
  readJson,
  runReactNative,
} from './project.mjs';

const { codegenConfig } = readJson(path.join(APP_DIRECTORY, 'package.json'));

function readSources(directory, suffix) {
  const filePaths = findFiles(directory, suffix);
  assert.ok(filePaths.length > 0, `No *${suffix} file in ${directory}.`);
  return filePaths.map(filePath => readFileSync(filePath, 'utf8'));
}

function checkAndroidModule(specClass, outputDirectory) {
  const sourceDirectory = path.join(APP_DIRECTORY, 'android/app/src/main');
  const [registry] = readSources(sourceDirectory, 'WavetrailPackage.kt');
  assert.ok(
    registry.includes(`${specClass}.NAME`),
    `WavetrailPackage does not register ${specClass}.`
  );

  const implementation = readSources(sourceDirectory, 'Module.kt').find(
    source => source.includes(`: ${specClass}(`)
  );
  assert.ok(implementation, `No Kotlin module extends ${specClass}.`);
  const [spec] = readSources(outputDirectory, `${specClass}.java`);
  for (const [, method] of spec.matchAll(/public abstract .* (\w+)\(/g)) {
    assert.ok(
      implementation.includes(`override fun ${method}(`),
      `${specClass}.${method} is not implemented.`
    );
  }
}

function checkIosModules(outputDirectory) {
  const [header] = readSources(
    path.join(outputDirectory, 'build/generated/ios'),
    `${codegenConfig.name}.h`
  );
  const sources = readSources(path.join(APP_DIRECTORY, 'ios/Wavetrail'), '.mm');
  const protocols = header.match(/@protocol .*?@end/gs).join('\n');
  for (const [, signature] of protocols.matchAll(/^(- .*);$/gm)) {
    assert.ok(
      sources.some(source => source.includes(signature)),
      `"${signature}" is not implemented on iOS.`
    );
  }
}

export function checkCodegen(outputDirectory) {
  runReactNative(
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`
  );
  const specPaths = findFiles(
    path.join(APP_DIRECTORY, codegenConfig.jsSrcsDir),
    '.ts'
  );
  for (const specPath of specPaths) {
    checkAndroidModule(
      `${path.basename(specPath, '.ts')}Spec`,
      outputDirectory
    );
  }
  checkIosModules(outputDirectory);
  console.log(`Codegen: ${specPaths.length} specs.`);
}
