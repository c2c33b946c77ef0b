import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import type { ZodType } from 'zod';
import { PROJECT_DIRECTORY } from '../project-directory';

const HERMES_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-engine-cli',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermes',
);

/**
 * Calls the `runWorkload` export of the TypeScript file at `entryPath` on the
 * Hermes VM with `input`, and returns its result or the value of its promise. Both are JSON.
 * The file and its imports can use neither Node nor React Native.
 */
export async function runOnHermes<Result>(
  entryPath: string,
  resultSchema: ZodType<Result>,
  input: unknown = null,
): Promise<Result> {
  const script = await transpileScript(await bundleWorkload(entryPath));
  const directory = await mkdtemp(path.join(tmpdir(), 'heartwood-hermes-'));
  try {
    const scriptPath = path.join(directory, 'workload.js');
    await writeFile(
      scriptPath,
      `var input = ${JSON.stringify(input)};\n${script}`,
    );
    const { stdout } = await promisify(execFile)(HERMES_PATH, [
      '-O',
      '-w',
      scriptPath,
    ]);
    return resultSchema.parse(JSON.parse(stdout));
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function bundleWorkload(entryPath: string): Promise<string> {
  // This release of the VM predates Array.prototype.at, which the phone's has.
  // The timer rethrows a rejection, which the VM would otherwise ignore.
  const contents = `
    import { runWorkload } from ${JSON.stringify(entryPath)};
    Array.prototype.at ??= function (index) { return this[index < 0 ? this.length + index : index]; };
    Promise.resolve().then(() => runWorkload(globalThis.input)).then(
      result => print(JSON.stringify(result)),
      error => setTimeout(() => { throw error; }, 0),
    );`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: PROJECT_DIRECTORY },
    tsconfig: path.join(PROJECT_DIRECTORY, 'tsconfig.json'),
    bundle: true,
    // A package's browser variant may need globals that Hermes lacks.
    platform: 'neutral',
    mainFields: ['module', 'main'],
    format: 'iife',
    target: 'es2020',
    write: false,
  });
  return outputFiles.map(file => file.text).join('\n');
}

/** This release of the VM has no classes or block scoping, so the preset lowers them. */
async function transpileScript(source: string): Promise<string> {
  const result = await transformAsync(source, {
    cwd: PROJECT_DIRECTORY,
    filename: 'workload.js',
    configFile: false,
    compact: true,
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          enableBabelRuntime: false,
          unstable_transformProfile: 'default',
        },
      ],
    ],
  });
  if (!result?.code) throw new Error('Babel returned no code');
  return result.code;
}
