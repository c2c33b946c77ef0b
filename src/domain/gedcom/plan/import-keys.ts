import type { RelationLink } from '../../family/graph';
import type { GedcomFile, GedcomPerson } from '../gedcom-file';

/** The largest prime below 2^45, which keeps each step of `hashText` a safe integer. */
const HASH_MODULUS = 35_184_372_088_777;

export function getImportId({ id, uid, name, birth }: GedcomPerson): string {
  // Every file has an @I1@, so the id alone identifies nobody.
  return uid === null ? [id, name, birth?.date].join('|') : toUidKey(uid);
}

/** Equal for two files only when they list the same people under the same ids. */
export function getFileKey({ people }: GedcomFile): string {
  const keys = people.map(person => `${person.id} ${getImportId(person)}`);
  return String(hashText(keys.join()));
}

/** An export writes each person's id as their `uid`. */
export function toUidKey(uid: string): string {
  return `uid:${uid}`;
}

export function isUidKey(importId: string): boolean {
  return importId.startsWith(toUidKey(''));
}

/** Equal for two links when `isSameLink` holds. */
export function getLinkKey({
  kind,
  fromPersonId,
  toPersonId,
}: RelationLink): string {
  return kind === 'partner' && toPersonId < fromPersonId
    ? `${kind} ${toPersonId} ${fromPersonId}`
    : `${kind} ${fromPersonId} ${toPersonId}`;
}

/** Lets the device recognize a text without keeping a readable copy of it. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (hash * 131 + text.charCodeAt(index)) % HASH_MODULUS;
  return hash;
}
