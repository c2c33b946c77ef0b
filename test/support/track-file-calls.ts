import { setImmediate } from 'node:timers/promises';
import { mapValues } from 'es-toolkit';
import type { FileSystem } from '@/services/file-system';

/** A background task can outlive its test, and must end before the test's directory is deleted. */
export function trackFileCalls(nodeFileSystem: FileSystem) {
  const pendingCalls = new Set<Promise<unknown>>();

  function trackCall(result: unknown) {
    const call = Promise.allSettled([result]).then(() =>
      pendingCalls.delete(call),
    );
    pendingCalls.add(call);
    return result;
  }

  async function waitUntilIdle() {
    while (pendingCalls.size > 0) {
      await Promise.all(pendingCalls);
      // Lets the task make its next call.
      await setImmediate();
    }
  }

  const fileSystem: FileSystem = mapValues(nodeFileSystem, member =>
    typeof member === 'function'
      ? (...args) => trackCall(member(...args))
      : member,
  );
  return { fileSystem, waitUntilIdle };
}
