import { setImmediate } from 'node:timers/promises';
import type { Spec } from 'heartwood-native/src/NativeZipWriter';
import { z } from 'zod';
import { createNodeArchiver } from '../../node/archiver';
import { ModuleEvent, type WithModuleEvents } from '../module-event';
import {
  defineAsyncMethod,
  defineMethod,
  NativeError,
  pathSchema,
} from '../native-method';
import type { PhoneContext } from '../phone-context';

/** Follows ZipWriterModule.kt. */
export function createZipWriterModule({
  storage,
}: PhoneContext): WithModuleEvents<Spec> {
  const archiver = createNodeArchiver(storage.rootDirectory);
  const fileWritten = new ModuleEvent();
  let isCancelled = false;

  async function reportEntry(sourcePath: string): Promise<void> {
    await setImmediate();
    if (isCancelled) {
      throw new NativeError('ECANCELED', 'cancelWrite was called');
    }
    if (!storage.getStats(sourcePath)) {
      throw new NativeError('EUNSPECIFIED', `${sourcePath} does not exist`);
    }
    storage.assertFreeSpace();
    fileWritten.emit();
  }

  return {
    writeArchive: defineAsyncMethod(
      [z.array(pathSchema), pathSchema],
      async (sourcePaths, archivePath) => {
        isCancelled = false;
        for (const sourcePath of sourcePaths) await reportEntry(sourcePath);
        await archiver.createArchive({ sourcePaths, archivePath });
      },
    ),
    cancelWrite: defineMethod([], () => {
      isCancelled = true;
    }),
    onFileWritten: fileWritten.subscribe,
  };
}
