import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { memoize } from 'es-toolkit';
import { PROJECT_DIRECTORY } from '../project-directory';
import type { Platform } from './phone-context';

/** Builds the working tree's bundle, once in each process, and returns its path. */
export const getReleaseBundle = memoize((platform: Platform): string => {
  const bundlePath = path.join(
    PROJECT_DIRECTORY,
    `.cache/bundles/${platform}.bundle`,
  );
  buildReleaseBundle(PROJECT_DIRECTORY, platform, bundlePath);
  return bundlePath;
});

/** Runs Metro with the options of Xcode's and Gradle's release builds. Also writes a source map. */
export function buildReleaseBundle(
  projectDirectory: string,
  platform: Platform,
  bundlePath: string,
): void {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(
    'npx',
    [
      '--no-install',
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { cwd: projectDirectory, stdio: 'pipe' },
  );
}
