import { buildFamilyGraph } from '@/domain/family/graph';
import { computeKinships } from '@/domain/family/kinship';
import { DEFAULT_INCLUSIONS } from '@/domain/gedcom/plan/import-request';
import { matchPeople } from '@/domain/gedcom/plan/match-people';
import { planImport } from '@/domain/gedcom/plan/plan-import';
import { readGedcom } from '@/domain/gedcom/read-gedcom';
import { runSteps } from '@/domain/steps';
import { importGedcom, readImportTarget } from '@/lib/gedcom/import-gedcom';
import { createTestStory, type TestStory } from './factories';
import { addTestPerson, addTestSelf, readTestFamily } from './family-factories';
import { buildGedcom, SMALL_FAMILY } from './gedcom';

/** `source` is a file's text, or the records of `buildGedcom`. */
function buildRequest({ storyId }: TestStory, source, choices) {
  const {
    selfId = '@I1@',
    parentSetIndex = null,
    answers = [],
    includesMoments = false,
    ...inclusions
  } = choices;
  return {
    file: readGedcom(Array.isArray(source) ? buildGedcom(...source) : source),
    storyId,
    identities: { selfId, parentSetIndex, answers },
    inclusions: { ...DEFAULT_INCLUSIONS, ...inclusions },
    includesMoments,
  };
}

export async function planTestImport(story: TestStory, source, choices = {}) {
  const { file, identities, inclusions } = buildRequest(story, source, choices);
  const target = await story.database.read(connection =>
    readImportTarget(connection, story.storyId),
  );
  const matching = runSteps(matchPeople(file, identities, target));
  return planImport(matching, inclusions, target);
}

/** Returns the story's family afterwards. */
export async function importTestFile(story: TestStory, source, choices = {}) {
  await importGedcom(story, buildRequest(story, source, choices));
  return readTestFamily(story);
}

/** Answers each open question of the import alike, and returns the answers. */
export async function answerQuestions(
  story: TestStory,
  source,
  isSame: boolean,
  choices = {},
) {
  const answers = [];
  for (;;) {
    const [question] = (
      await planTestImport(story, source, { ...choices, answers })
    ).questions;
    if (!question) return answers;
    answers.push({
      filePersonId: question.fileNode.person.id,
      storyPersonId: question.storyNode.person.id,
      isSame,
    });
  }
}

export function listNames({ people }) {
  return people.map(({ name }) => name).sort();
}

/** Maps each relative's name to what they are to self. */
export function mapKinships({ people, relations }) {
  const kinships = computeKinships(buildFamilyGraph(people, relations));
  return Object.fromEntries(
    people
      .filter(({ id }) => kinships.has(id))
      .map(({ id, name }) => [name, kinships.get(id)]),
  );
}

export async function createImportedStory(records = SMALL_FAMILY) {
  const story = await createTestStory();
  const family = await importTestFile(story, records);
  const findId = name => family.people.find(person => person.name === name).id;
  return { story, family, findId };
}

/** Zoë, with one relative whom the user typed. */
export async function createTypedStory(kind, name, details = {}) {
  const story = await createTestStory();
  const self = await addTestSelf(story, { name: 'Zoë Hale' });
  await addTestPerson(story, name, { kind, anchorId: self.id }, details);
  return story;
}

export async function listQuestions(story, records, choices = {}) {
  const { questions } = await planTestImport(story, records, choices);
  return questions.map(
    ({ storyNode, fileNode }) =>
      `${storyNode.person.name} = ${fileNode.person.name}`,
  );
}
