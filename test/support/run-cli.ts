import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Runs a command of dev/cli/ in its own process, whose heap is limited to 512 MB. */
export function runCli(name: string, args: string[]) {
  return spawnSync(
    process.execPath,
    ['--max-old-space-size=512', '--import=tsx', `dev/cli/${name}.ts`, ...args],
    { cwd: path.join(__dirname, '../..'), encoding: 'utf8' },
  );
}
