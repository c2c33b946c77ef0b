import { randomUUID } from 'node:crypto';
import { rmSync, statSync, truncateSync } from 'node:fs';
import { range } from 'es-toolkit';
import { DamagedDatabaseError } from '@/db/errors';
import { readSetting } from '@/db/repositories/settings';
import { saveDraft } from '@/lib/moments/drafts';
import { takeDailySnapshot } from '@/lib/recovery/maintain-database';
import { RECOVERY_STEP } from '@/lib/recovery/recovery-step';
import { replaceDamagedDatabase } from '@/lib/recovery/replace-database';
import { runMaintenance } from '@/lib/run-maintenance';
import { updateKeywordIndex } from '@/lib/search/keyword-search';
import { Random } from '../../simulation/random';
import { startEdit } from '../../support/editing';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import {
  getDatabaseHostPath,
  listPhotoFileNames,
  PAGE_BYTE_COUNT,
  readAllRows,
  relaunch,
  restoreOfferedSnapshot,
  zeroPage,
} from '../../support/recovery';

const SEED_COUNT = Number(process.env.DAMAGE_SEED_COUNT ?? 16);

const DAMAGES = {
  emptied: (hostPath: string) => truncateSync(hostPath),
  removed: (hostPath: string) => rmSync(hostPath),
  cut: (hostPath: string, random: Random) =>
    truncateSync(hostPath, random.getInteger(statSync(hostPath).size)),
  'a page zeroed': (hostPath: string, random: Random) =>
    zeroPage(
      hostPath,
      1 + random.getInteger(statSync(hostPath).size / PAGE_BYTE_COUNT),
    ),
};

/** Some texts are long enough for an overflow page. */
async function addRandomMoments(story, random: Random, momentCount: number) {
  for (const index of range(momentCount)) {
    await addMoment(story, {
      title: `Moment ${index}`,
      text: random
        .pickItem(['word ', '物語'])
        .repeat(2000)
        .slice(0, random.getInteger(2000)),
      photos: index % 8 === 0 ? [await importTestPhoto(story)] : [],
    });
  }
}

/** A closed phone with changes before and after its snapshot. */
async function createUsedPhone(random: Random) {
  const story = await createTestStory({ isPremium: true });
  await addRandomMoments(story, random, 8 + random.getInteger(16));
  const draft = {
    text: '物語'.repeat(1000),
    photos: [await importTestPhoto(story)],
  };
  await saveDraft(story, await startEdit(story, randomUUID(), draft));
  // The snapshot lists this photo as an import that has only begun.
  const latePhoto = await importTestPhoto(story);
  await updateKeywordIndex(story);
  await takeDailySnapshot(story);
  const snapshotRows = await readAllRows(story);

  await addMoment(story, { photos: [latePhoto] });
  await addRandomMoments(story, random, 3);
  const latestRows = await readAllRows(story);
  await story.database.close();
  return { story, snapshotRows, latestRows };
}

/** Launches two days later, lets maintenance run, and takes the snapshot if it is offered. */
async function recoverPhone(story) {
  story.clock.advanceDays(2);
  let phone = await relaunch(story);
  try {
    await runMaintenance(phone);
    await takeDailySnapshot(phone);
  } catch (error) {
    expect(error).toBeInstanceOf(DamagedDatabaseError);
    await phone.database.close();
    await replaceDamagedDatabase(phone);
    phone = await relaunch(phone);
  }
  await runMaintenance(phone);
  const step = await phone.database.read(connection =>
    readSetting(connection, RECOVERY_STEP),
  );
  if (step === 'choosing') phone = await restoreOfferedSnapshot(phone);
  await runMaintenance(phone);
  return { phone, isSnapshotRestored: step === 'choosing' };
}

const CASES = [
  ['emptied', 1],
  ['removed', 1],
  ...range(1, SEED_COUNT / 2).map(seed => ['cut', seed]),
  ...range(1, SEED_COUNT + 1).map(seed => ['a page zeroed', seed]),
];

it.each(CASES)(
  'keeps every photo file, and every row up to the snapshot (%s, seed %d)',
  async (damageName, seed) => {
    const random = new Random(seed * 2);
    const { story, snapshotRows, latestRows } = await createUsedPhone(random);
    const expectedFileNames = listPhotoFileNames(story);
    DAMAGES[damageName](getDatabaseHostPath(story), random);

    const { phone, isSnapshotRestored } = await recoverPhone(story);

    expect({
      fileNames: listPhotoFileNames(phone),
      rows: await readAllRows(phone),
    }).toEqual({
      fileNames: expectedFileNames,
      rows: isSnapshotRestored ? snapshotRows : latestRows,
    });
  },
);
