import { randomUUID } from 'node:crypto';
import { listPhotos } from '@/db/repositories/photos';
import type { PartialDate } from '@/domain/dates';
import { buildFamilyGraph } from '@/domain/family/graph';
import { computeKinships } from '@/domain/family/kinship';
import {
  createPerson,
  createPersonInput,
  type PersonInput,
} from '@/domain/family/person-input';
import type { Placement } from '@/domain/family/placement';
import type { Person } from '@/domain/person';
import { readFamily } from '@/lib/family/read-family';
import { addRelative } from '@/lib/family/relatives';
import { addSelf, savePerson } from '@/lib/family/save-person';
import { parseFamilyNotation } from '../../dev/demo/family-notation';
import { parsePartialDate } from '../../dev/demo/parse-partial-date';
import type { TestStory } from './factories';

/** Parses "1950", "1950-05" or "1950-05-03". */
export function buildDate(text: string, isApproximate = false): PartialDate {
  return { ...parsePartialDate(text), isApproximate };
}

/** Builds a family from `parseFamilyNotation` lines. A name is also the id, and "Me" is self. */
export function buildFamily(
  lines: string[],
  details: Record<string, Partial<Person>> = {},
) {
  const { names, links: relations } = parseFamilyNotation(lines);
  const people = names.map((name, createdAt) =>
    createPerson({
      id: name,
      storyId: 'story',
      name,
      createdAt,
      isSelf: name === 'Me',
      ...details[name],
    }),
  );
  return { people, relations, graph: buildFamilyGraph(people, relations) };
}

export function buildPersonInput(
  { storyId }: TestStory,
  name: string,
  overrides: Partial<PersonInput> = {},
) {
  return createPersonInput({ id: randomUUID(), storyId, name, ...overrides });
}

export async function addTestSelf(
  story: TestStory,
  overrides: Partial<PersonInput> = {},
) {
  const input = buildPersonInput(story, 'Margaret Hale', overrides);
  await addSelf(story, input);
  return input;
}

/** Adds a person through the use cases: placed, or without `placement` unconnected. */
export async function addTestPerson(
  story: TestStory,
  name: string,
  placement?: Placement,
  overrides: Partial<PersonInput> = {},
) {
  const input = buildPersonInput(story, name, overrides);
  await (placement
    ? addRelative(story, input, placement)
    : savePerson(story, input));
  return input;
}

/** Adds a line of parents above `personId`, nearest first, and returns the last one's id. */
export async function addAncestors(
  story: TestStory,
  personId: string,
  names: string[],
) {
  let anchorId = personId;
  for (const name of names) {
    anchorId = (await addTestPerson(story, name, { kind: 'parent', anchorId }))
      .id;
  }
  return anchorId;
}

export function readTestFamily({ database, storyId }: TestStory) {
  return database.read(connection => readFamily(connection, storyId));
}

/** Returns the names of the stored relatives of the person called `name`. */
export async function readRelativeNames(
  story: TestStory,
  name: string,
  kind: 'parents' | 'partners' | 'children',
) {
  const { people, relations } = await readTestFamily(story);
  const { nodes } = buildFamilyGraph(people, relations);
  const node = nodes.find(({ person }) => person.name === name);
  return node?.[kind].map(({ person }) => person.name).sort();
}

export async function readPlaceholderId(story: TestStory) {
  const { people } = await readTestFamily(story);
  return people.find(person => person.isPlaceholder)?.id;
}

/** Returns what the stored person called `name` is to self. */
export async function readKinship(story: TestStory, name: string) {
  const { people, relations } = await readTestFamily(story);
  const person = people.find(other => other.name === name);
  return computeKinships(buildFamilyGraph(people, relations)).get(person?.id);
}

export async function readPortraitIds(
  { database }: TestStory,
  personId: string,
) {
  const photos = await database.read(connection =>
    listPhotos(connection, [personId]),
  );
  return photos.map(({ id }) => id);
}
