// Asserts that both native projects have the changelog's latest version, which
// Settings shows and exports record.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY } from './project.mjs';

const VERSION_PATTERNS = {
  'android/app/build.gradle': /(?<=versionName ")[\d.]+/g,
  'ios/Wavetrail.xcodeproj/project.pbxproj': /(?<=MARKETING_VERSION = )[\d.]+/g,
};

function findVersions(filePath, pattern) {
  return readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8').match(
    pattern
  );
}

export function checkVersions() {
  const [expected] = findVersions('../../CHANGELOG.md', /(?<=^## )[\d.]+/gm);
  for (const [filePath, pattern] of Object.entries(VERSION_PATTERNS)) {
    for (const version of findVersions(filePath, pattern)) {
      assert.equal(
        version,
        expected,
        `${filePath} has version ${version}, and CHANGELOG.md has ${expected}.`
      );
    }
  }
  console.log(`Version: ${expected}.`);
}
