import type { Archiver } from '@/services/archiver';
import { createRemoteService } from '../remote-device';

/** A signal and a callback cannot cross HTTP, so each call runs to its end. */
export function createRemoteArchiver(deviceId: string): Archiver {
  const remote = createRemoteService<Archiver>(deviceId, 'archiver', [
    'createArchive',
    'listEntries',
    'extractArchive',
  ]);
  return {
    ...remote,
    createArchive: request => remote.createArchive(request),
    // MessagePack would turn an undefined entryPath into null.
    extractArchive: ({ entryPath, ...request }) =>
      remote.extractArchive(entryPath ? { ...request, entryPath } : request),
  };
}
