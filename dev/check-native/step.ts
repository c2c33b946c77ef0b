import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../project-directory';

/** Returns one message for each problem in the project at `rootDirectory`. */
export type Step = (rootDirectory: string) => string[];

export interface SourceFile {
  /** Relative to the project's root. */
  path: string;
  text: string;
}

export const MODULE_DIRECTORY = 'modules/heartwood-native';
export const NATIVE_DIRECTORIES = ['ios', 'android', MODULE_DIRECTORY];

const GENERATED_DIRECTORY_NAMES = ['.cxx', '.gradle', 'build', 'Pods'];

/** Lists the files below `directory`, relative to `rootDirectory`, without build output. */
export function listFiles(rootDirectory: string, directory: string): string[] {
  return readdirSync(path.join(rootDirectory, directory), {
    withFileTypes: true,
  }).flatMap(entry => {
    const entryPath = path.posix.join(directory, entry.name);
    if (!entry.isDirectory()) return [entryPath];
    if (GENERATED_DIRECTORY_NAMES.includes(entry.name)) return [];
    return listFiles(rootDirectory, entryPath);
  });
}

export function readSourceFiles(
  rootDirectory: string,
  directories: string[],
  pathPattern: RegExp,
): SourceFile[] {
  return directories
    .flatMap(directory => listFiles(rootDirectory, directory))
    .filter(filePath => pathPattern.test(filePath))
    .map(filePath => ({
      path: filePath,
      text: readText(rootDirectory, filePath),
    }));
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the standard output. A failure throws with the standard error. */
export function runProgram(program: string, args: string[]): string {
  return execFileSync(program, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runReactNativeCli(args: string[]): string {
  return runProgram('npx', ['--no-install', 'react-native', ...args]);
}

export function withTemporaryDirectory<T>(
  callback: (directory: string) => T,
): T {
  const directory = mkdtempSync(path.join(tmpdir(), 'heartwood-check-'));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
