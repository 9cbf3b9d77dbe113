// Checks the phone build as far as is possible without the Android SDK or
// Xcode: versions, autolinking, codegen and the release bundles.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './checkAutolinking.mjs';
import { checkCodegen } from './checkCodegen.mjs';
import { checkReleaseBundle } from './checkReleaseBundle.mjs';
import { checkVersions } from './checkVersions.mjs';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wavetrail-build-'));
try {
  checkVersions();
  checkAutolinking();
  checkCodegen(outputDirectory);
  checkReleaseBundle('android', outputDirectory);
  checkReleaseBundle('ios', outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
