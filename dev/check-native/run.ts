import { spawnSync } from 'node:child_process';
import { PLATFORMS, type Platform } from '../phone/phone-context';
import { getReleaseBundle } from '../phone/release-bundle';
import { PROJECT_DIRECTORY } from '../project-directory';

/** Takes each release bundle through dev/phone/journey.ts. */
export function checkRun(): string[] {
  return PLATFORMS.flatMap(platform =>
    listJourneyProblems(platform, getReleaseBundle(platform)),
  );
}

/** The journey has a process of its own, whose unhandled rejections can only be the app's. */
export function listJourneyProblems(
  platform: Platform,
  bundlePath: string,
): string[] {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import=tsx', 'dev/phone/run-journey.ts', platform, bundlePath],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity },
  );
  return status === 0 ? [] : stderr.trimEnd().split('\n');
}
