import path from 'node:path';
import { z } from 'zod';
import {
  readText,
  runProgram,
  runReactNativeCli,
  withTemporaryDirectory,
} from './step';

const DEVELOPMENT_PATH_PATTERN = /^(bench|dev|e2e|server|test|tools)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Builds each release bundle and its bytecode, as Xcode and Gradle do. */
export function checkBundles(rootDirectory: string): string[] {
  return ['ios', 'android'].flatMap(platform =>
    withTemporaryDirectory(outputDirectory => {
      const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
      const sourceMapPath = `${bundlePath}.map`;
      runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
      ]);
      runProgram(path.join(rootDirectory, HERMESC_PATH), [
        '-emit-binary',
        '-O',
        '-w',
        `-out=${bundlePath}.hbc`,
        bundlePath,
      ]);
      return sourceMapSchema
        .parse(JSON.parse(readText(sourceMapPath)))
        .sources.map(source => path.relative(rootDirectory, source))
        .filter(source => DEVELOPMENT_PATH_PATTERN.test(source))
        .map(source => `the ${platform} bundle contains ${source}`);
    }),
  );
}
