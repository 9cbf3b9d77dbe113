// Asserts that each dependency with native code is linked on both platforms,
// unless react-native.config.js excludes it.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import overrides from '../react-native.config.js';
import {
  APP_DIRECTORY,
  MODULES_DIRECTORY,
  readJson,
  runReactNative,
} from './project.mjs';

export function checkAutolinking() {
  const config = JSON.parse(runReactNative('config'));
  assert.equal(config.project.android.applicationId, 'app.wavetrail');
  for (const { name, root } of Object.values(config.dependencies)) {
    assert.equal(
      root,
      path.join(MODULES_DIRECTORY, name),
      `${name} is not hoisted to the workspace root.`
    );
  }

  const { dependencies } = readJson(path.join(APP_DIRECTORY, 'package.json'));
  const libraryNames = Object.keys(dependencies).filter(name =>
    existsSync(path.join(MODULES_DIRECTORY, name, 'android/src'))
  );
  for (const name of libraryNames) {
    for (const platform of ['android', 'ios']) {
      const isExcluded =
        overrides.dependencies[name]?.platforms[platform] === null;
      const isLinked = Boolean(config.dependencies[name]?.platforms[platform]);
      assert.equal(
        isLinked,
        !isExcluded,
        `${name} on ${platform}: isLinked is ${isLinked}.`
      );
    }
  }
  console.log(`Autolinking: ${libraryNames.length} native libraries.`);
}
