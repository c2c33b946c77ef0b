import { sumBy, uniq } from 'es-toolkit';
import { computeGenerations, isGenerationAllowed } from '../family/generations';
import type { FamilyGraph } from '../family/graph';
import { MAX_PARENT_COUNT } from '../family/validate-relation';
import {
  buildManifestGraph,
  listManifestPhotos,
  type Manifest,
} from './manifest';

export interface Repairs {
  /** Categories, tags and relations that named something outside the backup. */
  droppedReferenceCount: number;
  /** The relations are kept: the tree tolerates them, as it does after a sync. */
  breaksFamilyRule: boolean;
}

/** Returns as much of `manifest` as can be imported, and what was wrong with it. */
export function repairManifest(manifest: Manifest): {
  manifest: Manifest;
  repairs: Repairs;
} {
  const repaired = dropUnownedRecords(
    dropUnknownPeople(dropUnknownCategories(manifest)),
  );
  return {
    manifest: repaired,
    repairs: {
      droppedReferenceCount:
        countReferences(manifest) - countReferences(repaired),
      breaksFamilyRule: breaksFamilyRule(buildManifestGraph(repaired)),
    },
  };
}

export function dropUnknownPeople(manifest: Manifest): Manifest {
  const personIds = new Set(manifest.people.map(({ id }) => id));
  return {
    ...manifest,
    moments: manifest.moments.map(moment => ({
      ...moment,
      personIds: uniq(moment.personIds).filter(id => personIds.has(id)),
    })),
    relations: manifest.relations.filter(
      ({ fromPersonId, toPersonId }) =>
        personIds.has(fromPersonId) && personIds.has(toPersonId),
    ),
  };
}

function dropUnownedRecords(manifest: Manifest): Manifest {
  const momentIds = new Set(manifest.moments.map(({ id }) => id));
  const narrations = manifest.narrations.filter(({ ownerId }) =>
    momentIds.has(ownerId),
  );
  const photos = listManifestPhotos(manifest);
  const owners = [
    ...manifest.moments,
    ...manifest.people,
    ...photos,
    ...narrations,
  ];
  const cover = photos.find(({ id }) => id === manifest.story.coverPhotoId);
  const ownerIds = new Set(owners.map(({ id }) => id));
  return {
    ...manifest,
    story: { ...manifest.story, coverPhotoId: cover?.id ?? null },
    narrations,
    replacedWordings: manifest.replacedWordings.filter(
      ({ ownerId, momentId }) =>
        ownerIds.has(ownerId) && (momentId === null || momentIds.has(momentId)),
    ),
  };
}

function dropUnknownCategories(manifest: Manifest): Manifest {
  const knownIds = new Set([null, ...manifest.categories.map(({ id }) => id)]);
  if (manifest.moments.every(({ categoryId }) => knownIds.has(categoryId))) {
    return manifest;
  }
  return {
    ...manifest,
    // The unknown category may have kept its moments out of the system index.
    story: { ...manifest.story, isUncategorizedSearchable: false },
    moments: manifest.moments.map(moment =>
      knownIds.has(moment.categoryId)
        ? moment
        : { ...moment, categoryId: null },
    ),
  };
}

function countReferences({ moments, relations }: Manifest): number {
  return (
    relations.length +
    sumBy(
      moments,
      moment => moment.personIds.length + Number(moment.categoryId !== null),
    )
  );
}

function breaksFamilyRule(graph: FamilyGraph): boolean {
  return (
    graph.nodes.some(node => node.parents.length > MAX_PARENT_COUNT) ||
    ![...computeGenerations(graph.self).values()].every(isGenerationAllowed) ||
    hasAncestryCycle(graph)
  );
}

/** Visits each person after all their parents, which never happens in a cycle. */
function hasAncestryCycle({ nodes }: FamilyGraph): boolean {
  const visited = new Set(nodes.filter(node => node.parents.length === 0));
  for (const node of visited) {
    for (const child of node.children) {
      if (child.parents.every(parent => visited.has(parent))) {
        visited.add(child);
      }
    }
  }
  return visited.size < nodes.length;
}
