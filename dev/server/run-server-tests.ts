// Runs the server's own tests with the development login.
import { spawnSync } from 'node:child_process';
import { DATABASE_URL } from './logins';
import { SERVER_DIRECTORY } from './server-process';

const { status } = spawnSync('npm test', {
  cwd: SERVER_DIRECTORY,
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, DATABASE_URL },
});
process.exitCode = status ?? 1;
