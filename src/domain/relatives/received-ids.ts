import { v5 as deriveUuid } from 'uuid';

/** `keyParts` must name everything in which two records of one id may not differ. */
export type IdDeriver = (...keyParts: string[]) => string;

/**
 * Two devices derive the same id for one record of a file, so sync merges their copies.
 * It skips `usedIds`: reusing a tombstone's id would revive what was purged with it.
 */
export function createIdDeriver(
  storyId: string,
  usedIds: ReadonlySet<string>,
): IdDeriver {
  return (...keyParts) => {
    for (let generation = 0; ; generation++) {
      const name = JSON.stringify([storyId, ...keyParts, generation]);
      const id = deriveUuid(name, deriveUuid.URL);
      if (!usedIds.has(id)) return id;
    }
  };
}
