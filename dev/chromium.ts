import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium at CHROMIUM_PATH, or else the one on PATH. */
export function getChromiumLaunchOptions(
  extraArgs: string[] = [],
): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', ...extraArgs],
  };
}
