import { mapValues, omit, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { RECORD_TABLES } from '@/db/record-tables';
import { deleteRecords } from '@/db/records';
import { UNSYNCED } from '@/db/repositories/batch-keys';
import type { MomentChoice } from '@/domain/relatives/plan-moments';
import { listAttachmentFiles } from '@/lib/photos/discarded-files';
import { receiveMoments } from '@/lib/relatives/receive-moments';
import { undoReceive } from '@/lib/relatives/undo-receive';
import { backUpStory, createTaskOptions } from '../../support/backup';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  type TestStory,
} from '../../support/factories';
import { addTestPerson, addTestSelf } from '../../support/family-factories';
import { buildTaggedM4a } from '../../support/m4a';
import { addNarration } from '../../support/narrations';
import { storeTestImage } from '../../support/photo-images';
import {
  createReceiveRequest,
  receiveBytes,
  sendMoments,
} from '../../support/relatives';
import { setPremium } from '../../../dev/demo/set-premium';

const TIMEOUT_MS = 180_000;

// Few distinct values, so that the two stories overlap.
const text = fc.constantFrom('', 'It rained.', 'We had chips.');
const storyPlan = fc.record({
  isPremium: fc.boolean(),
  names: fc.subarray(['Dot Hale', 'Dorothy Hale', 'Mum', 'Tom Reed']),
  moments: fc.array(
    fc.record({
      title: fc.constantFrom('Whitby', 'Whitby pier', 'The wedding'),
      startDate: fc.constantFrom('1962-07-14', '1979-06-18'),
      text,
      isPrivate: fc.boolean(),
      isDeleted: fc.constantFrom(false, false, false, true),
      colors: fc.subarray(['red', 'green', 'blue']),
      hasBack: fc.boolean(),
      personIndexes: fc.array(fc.nat(4), { maxLength: 3 }),
      narrations: fc.array(fc.record({ text, hasAudio: fc.boolean() }), {
        maxLength: 2,
      }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});
const exchangePlan = fc.record({
  sender: storyPlan,
  receiver: storyPlan,
  isBackup: fc.boolean(),
  /** Whether the sender first received the receiver's moments. */
  isSentBack: fc.boolean(),
  kinds: fc.array(fc.constantFrom('add', 'merge', 'skip', null), {
    minLength: 3,
    maxLength: 3,
  }),
  isSamePerson: fc.boolean(),
});
type Plan<Arbitrary> = Arbitrary extends fc.Arbitrary<infer T> ? T : never;

const FULL_MOMENT = {
  title: 'Whitby',
  startDate: '1962-07-14',
  text: 'It rained.',
  isPrivate: false,
  isDeleted: false,
  colors: ['red', 'green'],
  hasBack: true,
  personIndexes: [0, 1],
  narrations: [{ text: 'We had chips.', hasAudio: true }],
} satisfies Plan<typeof storyPlan>['moments'][number];

/** Each property starts with it, so that a few seeded runs cannot miss a kind of record. */
const FULL_EXCHANGE: Plan<typeof exchangePlan> = {
  sender: {
    isPremium: true,
    names: ['Dorothy Hale'],
    moments: [
      FULL_MOMENT,
      { ...FULL_MOMENT, colors: ['blue'], isPrivate: true },
      { ...FULL_MOMENT, colors: [] },
    ],
  },
  receiver: {
    isPremium: false,
    names: ['Dot Hale'],
    moments: [{ ...FULL_MOMENT, text: '', colors: [], narrations: [] }],
  },
  isBackup: false,
  isSentBack: false,
  kinds: ['merge', 'add', 'skip'],
  isSamePerson: true,
};

async function createStory(plan: Plan<typeof storyPlan>) {
  const story = await createTestStory({ isPremium: true });
  const personIds = [(await addTestSelf(story)).id];
  for (const name of plan.names)
    personIds.push((await addTestPerson(story, name)).id);
  const momentIds = [];
  for (const {
    colors,
    hasBack,
    personIndexes,
    narrations,
    isDeleted,
    ...fields
  } of plan.moments) {
    const photos = [];
    for (const color of colors) {
      const back = hasBack ? await storeTestImage(story) : null;
      photos.push({ ...(await importTestPhoto(story, { color })), back });
    }
    const { id } = await addMoment(story, {
      ...fields,
      photos,
      personIds: uniq(personIndexes.flatMap(index => personIds[index] ?? [])),
    });
    for (const { hasAudio, ...narration } of narrations) {
      await addNarration(story, id, {
        ...narration,
        audioBytes: hasAudio ? buildTaggedM4a() : undefined,
      });
    }
    if (isDeleted)
      await story.database.write(transaction =>
        deleteRecords(transaction, 'moment', [id]),
      );
    momentIds.push(id);
  }
  await setPremium(story, plan.isPremium);
  return { ...story, momentIds, personIds };
}

/** Returns the receiver, and a function that receives the file with the plan's choices. */
async function createExchange(plan: Plan<typeof exchangePlan>) {
  const [sender, receiver] = [
    await createStory(plan.sender),
    await createStory(plan.receiver),
  ];
  const selection = { includesPrivate: true };
  if (plan.isSentBack)
    await receiveBytes(
      sender,
      await sendMoments(receiver, 'Margaret', selection),
    );
  const bytes = plan.isBackup
    ? (await backUpStory(sender)).bytes
    : await sendMoments(sender, 'Peter', selection);
  const request = await createReceiveRequest(receiver, bytes);
  const { moments } = request.file.manifest;
  const choices = {
    ...request.choices,
    moments: new Map(
      moments.flatMap(({ id }, index): [string, MomentChoice][] => {
        const kind = plan.kinds[index];
        return kind ? [[id, { kind, momentId: receiver.momentIds[0] }]] : [];
      }),
    ),
    answers: [
      {
        filePersonId: sender.personIds.at(-1),
        storyPersonId: receiver.personIds.at(-1),
        isSame: plan.isSamePerson,
      },
    ],
  };
  return {
    receiver,
    receiveFile: () =>
      receiveMoments(receiver, { ...request, choices }, createTaskOptions()),
  };
}

/** Lists a moment's tags separately, and omits the sync columns that tagging updates. */
function splitTags(row) {
  if (!('personIds' in row)) return [row];
  return [
    omit(row, ['personIds', 'history', ...Object.keys(UNSYNCED)]),
    ...row.personIds.map(personId => `${row.id} tags ${personId}`),
  ];
}

/** Every row of every record, and every stored file with its hash. */
async function readContents({ database, fileSystem }: TestStory) {
  const rows = await database.read(connection =>
    Promise.all(
      Object.values(RECORD_TABLES).map(table =>
        connection.select().from(table).orderBy(table.id),
      ),
    ),
  );
  const files = await Promise.all(
    (await listAttachmentFiles(fileSystem)).map(
      async ({ name, path }) =>
        `${name} ${await fileSystem.computeSha256(path)}`,
    ),
  );
  return [...rows.flat().flatMap(splitTags), ...files.sort()];
}

function checkProperty(
  seed: number,
  check: (
    exchange: Awaited<ReturnType<typeof createExchange>>,
  ) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(exchangePlan, async plan =>
      check(await createExchange(plan)),
    ),
    { seed, numRuns: 7, examples: [[FULL_EXCHANGE]], endOnFailure: true },
  );
}

it(
  'adds every kind of record in the full exchange',
  async () => {
    const { receiveFile } = await createExchange(FULL_EXCHANGE);

    const { hashes } = await receiveFile();

    expect(mapValues(hashes, ids => Object.keys(ids).length)).toEqual({
      moment: 2,
      person: 1,
      narration: 4,
      photo: 3,
      photoImage: 3,
    });
  },
  TIMEOUT_MS,
);

it(
  'never changes or removes what was already in the story',
  () =>
    checkProperty(1, async ({ receiver, receiveFile }) => {
      const contents = await readContents(receiver);

      await receiveFile();

      expect(await readContents(receiver)).toEqual(
        expect.arrayContaining(contents),
      );
    }),
  TIMEOUT_MS,
);

it(
  'gives the same story when a file is received twice as once',
  () =>
    checkProperty(2, async ({ receiver, receiveFile }) => {
      await receiveFile();
      const contents = await readContents(receiver);

      await receiveFile();

      expect(await readContents(receiver)).toEqual(contents);
    }),
  TIMEOUT_MS,
);

it(
  'gives the story back as it was on undo',
  () =>
    checkProperty(3, async ({ receiver, receiveFile }) => {
      const contents = await readContents(receiver);
      const receipt = await receiveFile();

      if (receipt) await undoReceive(receiver, receiver.storyId, receipt.id);

      expect(await readContents(receiver)).toEqual(contents);
    }),
  TIMEOUT_MS,
);
