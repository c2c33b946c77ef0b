import { copyFile } from 'node:fs/promises';
import { UserFacingError } from '@/domain/errors';
import type { TaskOptions } from '@/lib/cancellation';
import { resolveDevicePath } from '../node/file-system';
import type { NodeDevice } from '../node/node-device';

export const TASK_OPTIONS: TaskOptions = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
};

/** Passes the command line's arguments to `command`, and exits 1 with the user's message when it throws. */
export function runCommand(
  command: (...args: string[]) => Promise<void>,
): void {
  command(...process.argv.slice(2)).catch((error: unknown) => {
    console.error(
      error instanceof UserFacingError ? error.userMessage : String(error),
    );
    process.exitCode = 1;
  });
}

/** Returns the device path of a copy of `hostPath`, as the file picker does. */
export async function copyToDevice(
  device: NodeDevice,
  hostPath: string,
): Promise<string> {
  const path = `${device.fileSystem.cacheDirectory}/input`;
  await copyFile(hostPath, resolveDevicePath(device.rootDirectory, path));
  return path;
}
