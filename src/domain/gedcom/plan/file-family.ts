import { capitalize } from 'es-toolkit';
import {
  buildFamilyGraph,
  type FamilyGraph,
  type RelationLink,
} from '../../family/graph';
import { createPerson, PLACEHOLDER_NAME } from '../../family/person-input';
import { createParentLink } from '../../family/links';
import { MAX_NOTE_LENGTH, type Person } from '../../person';
import { joinWithAnd, truncateToLength } from '../../text';
import type {
  GedcomFile,
  GedcomPerson,
  GedcomWarning,
  ParentSet,
} from '../gedcom-file';
import { chooseParentSets, listParentIds } from './choose-parents';
import { getImportId } from './import-keys';
import type { IdentityChoices } from './import-request';

/** A file as a tree around the storyteller. Its people keep their ids from the file. */
export interface FileFamily {
  graph: FamilyGraph;
  relations: RelationLink[];
  warnings: GedcomWarning[];
}

export function buildFileFamily(
  file: GedcomFile,
  identities: IdentityChoices,
): FileFamily {
  const chosenSets = chooseParentSets(file, identities);
  const { notesById, warnings } = describeOtherParents(file, chosenSets);
  const people = file.people.map(person =>
    toPerson(person, identities.selfId, notesById.get(person.id)),
  );
  const relations = [
    ...file.relations.filter(
      ({ kind, toPersonId }) =>
        kind !== 'parent' || !chosenSets.has(toPersonId),
    ),
    ...[...chosenSets.values()].flatMap(({ links }) => links),
  ];
  // An "Unknown parent" joins each set of parentless siblings.
  for (const [index, childIds] of file.parentlessSiblings.entries()) {
    const id = `parent ${index}`;
    people.push(
      createPerson({
        id,
        storyId: '',
        name: PLACEHOLDER_NAME,
        isPlaceholder: true,
        createdAt: 0,
      }),
    );
    relations.push(...childIds.map(childId => createParentLink(id, childId)));
  }
  return { graph: buildFamilyGraph(people, relations), relations, warnings };
}

function toPerson(
  person: GedcomPerson,
  selfId: string,
  parentsNote: string | undefined,
): Person {
  return {
    id: person.id,
    storyId: '',
    name: person.name,
    shortName: person.shortName,
    birthName: person.birthName,
    gender: person.gender,
    birth: person.birth,
    birthPlace: person.birthPlace,
    death: person.death,
    isDeceased: person.isDeceased,
    note: parentsNote
      ? truncateToLength(
          `${parentsNote}\n\n${person.note}`.trim(),
          MAX_NOTE_LENGTH,
        )
      : person.note,
    listLabel: person.listLabel,
    isSelf: person.id === selfId,
    isPlaceholder: person.isPlaceholder,
    importId: getImportId(person),
    createdAt: 0,
  };
}

/** Names the parents who are not chosen. A note never names a confidential person. */
function describeOtherParents(
  file: GedcomFile,
  chosenSets: Map<string, ParentSet>,
): { notesById: Map<string, string>; warnings: GedcomWarning[] } {
  const notesById = new Map<string, string>();
  const warnings: GedcomWarning[] = [];
  if (chosenSets.size === 0) return { notesById, warnings };
  const peopleById = new Map(file.people.map(person => [person.id, person]));
  const listParents = (set: ParentSet): GedcomPerson[] =>
    listParentIds(set).flatMap(id => peopleById.get(id) ?? []);

  for (const [childId, chosenSet] of chosenSets) {
    const chosenParents = listParents(chosenSet);
    const others = (file.parentSetsByChild.get(childId) ?? []).map(set => ({
      pedigree: set.pedigree,
      parents: listParents(set).filter(
        parent => !chosenParents.includes(parent),
      ),
    }));
    const sentences = others.flatMap(({ pedigree, parents }) => {
      const named = parents.filter(parent => !parent.isConfidential);
      const noun = named.length === 1 ? 'parent' : 'parents';
      return named.length > 0
        ? `${capitalize(pedigree)} ${noun}: ${joinNames(named)}.`
        : [];
    });
    notesById.set(childId, sentences.join(' '));
    warnings.push({
      personId: childId,
      userMessage: `${peopleById.get(childId)?.name}: the tree holds two parents, so it keeps ${joinNames(chosenParents)}, and not ${joinNames(others.flatMap(({ parents }) => parents))}.`,
    });
  }
  return { notesById, warnings };
}

function joinNames(people: GedcomPerson[]): string {
  return joinWithAnd(people.map(({ name }) => name));
}
