import path from 'node:path';
import { z } from 'zod';
import { PLATFORMS } from '../phone/phone-context';
import { getReleaseBundle } from '../phone/release-bundle';
import { readText, runProgram } from './step';

const DEVELOPMENT_PATH_PATTERN = /^(bench|dev|e2e|server|test|tools)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Compiles each release bundle to bytecode, as Xcode and Gradle do. */
export function checkBundles(rootDirectory: string): string[] {
  return PLATFORMS.flatMap(platform => {
    const bundlePath = getReleaseBundle(platform);
    runProgram(path.join(rootDirectory, HERMESC_PATH), [
      '-emit-binary',
      '-O',
      '-w',
      `-out=${bundlePath}.hbc`,
      bundlePath,
    ]);
    return sourceMapSchema
      .parse(JSON.parse(readText(`${bundlePath}.map`)))
      .sources.map(source => path.relative(rootDirectory, source))
      .filter(source => DEVELOPMENT_PATH_PATTERN.test(source))
      .map(source => `the ${platform} bundle contains ${source}`);
  });
}
