import type { RelationLink } from '@/domain/family/graph';

/** A reference implementation that shares no code with the layout that it checks. */
export function listBloodRelativeIds(
  relations: RelationLink[],
  personId: string,
): string[] {
  const parentLinks = relations.filter(({ kind }) => kind === 'parent');
  const ids = new Set([personId]);
  for (const id of ids) {
    for (const link of parentLinks) {
      if (link.toPersonId === id) ids.add(link.fromPersonId);
    }
  }
  for (const id of ids) {
    for (const link of parentLinks) {
      if (link.fromPersonId === id) ids.add(link.toPersonId);
    }
  }
  return [...ids];
}
