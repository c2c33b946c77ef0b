import { z } from 'zod';
import * as v1 from '../formats/v1/manifest';
import { upgradeManifest } from '../formats/v2/manifest';
import { UnreadableBackupError } from './backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  listManifestIds,
  manifestSchema,
  type Manifest,
} from './manifest';

/** What every version of the format starts with. */
const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number(),
});

/** Validates the bytes of backup.json, and upgrades it to the newest version. Throws UnreadableBackupError. */
export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  const schema =
    readSupportedVersion(json) === 1
      ? v1.manifest.transform(upgradeManifest)
      : manifestSchema;
  const { data, error } = schema.safeParse(json);
  if (error) {
    const path = z.core.toDotPath(error.issues[0]?.path ?? []);
    throw createDamageError(`field ${path} is missing or invalid`);
  }
  assertUniqueIds(data);
  return data;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder drops a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw createDamageError(`bytes are not UTF-8 JSON: ${String(error)}`);
  }
}

function readSupportedVersion(json: unknown): number {
  const { data: header } = headerSchema.safeParse(json);
  if (!header) {
    throw new UnreadableBackupError(
      `format is not "${BACKUP_FORMAT}", or version is not a number`,
      'What is inside it wasn’t written by Heartwood.',
    );
  }
  if (header.version > BACKUP_VERSION) {
    throw new UnreadableBackupError(
      `version ${header.version} is newer than ${BACKUP_VERSION}`,
      'It was made by a newer version of Heartwood. Update the app, then try again.',
    );
  }
  return header.version;
}

function assertUniqueIds(manifest: Manifest): void {
  const seenIds = new Set<string>();
  for (const id of listManifestIds(manifest)) {
    if (seenIds.has(id)) {
      throw createDamageError(`id ${id} is not unique`);
    }
    seenIds.add(id);
  }
}

function createDamageError(message: string): UnreadableBackupError {
  return new UnreadableBackupError(
    message,
    'The story inside it is damaged. Try another copy of the file.',
  );
}
