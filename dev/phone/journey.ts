import assert from 'node:assert/strict';
import type vm from 'node:vm';
import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { z } from 'zod';
import { DATABASE_FILE_NAME } from '@/services/sql-driver';
import type { FakePhone } from './fake-phone';
import { assertLaunchBudget } from './launch-budget';
import { RunningApp } from './running-app';

const STORY_NAME = 'Margaret’s story';
const MOMENT_TITLE = 'On the pier';
const DRAFT_TITLE = 'The last tram';
const MOMENT_CARD_PATTERN = new RegExp(`^${MOMENT_TITLE}`);

const imagePropsSchema = z.object({
  source: z.tuple([z.object({ uri: z.string() })]),
});

/** A new user's first hour. Rejects at the first step that fails. */
export async function runJourney(
  phone: FakePhone,
  bundle: vm.Script,
): Promise<void> {
  const firstProcess = new RunningApp(phone, bundle);
  await completeOnboarding(firstProcess);
  await saveMomentWithPhoto(firstProcess);

  const app = new RunningApp(phone, bundle);
  await app.waitForTimeline();
  assertLaunchBudget(app);
  await verifyTimeline(app);
  await visitOverview(app);
  await visitTabs(app);
  await shareStorybook(app);
  await saveBackup(app);

  await leaveWhileWriting(new RunningApp(phone, bundle));
}

async function completeOnboarding(app: RunningApp): Promise<void> {
  await app.press('Get started');
  await app.typeText('Name of the story', STORY_NAME);
  await app.press('Start new story');
  // Android offers sign-in only once app.json has a client id.
  if (app.phone.platform === 'ios') await app.press(/with Apple$/);
}

async function saveMomentWithPhoto(app: RunningApp): Promise<void> {
  const bytes = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: '#7A9E9F' },
  })
    .withExif({ IFD2: { DateTimeOriginal: '1975:08:02 12:00:00' } })
    .jpeg()
    .toBuffer();
  app.phone.photoPicker.selection = [{ fileName: 'pier.jpg', bytes }];

  await app.press('Add a moment');
  await app.typeText('Title', MOMENT_TITLE);
  await app.press('Add photo 1');
  await app.waitForLabel('Photo 1');
  await app.press('Save');
  await app.waitForLabel('Edit');
  await app.waitForLabel('2 August 1975');
}

async function verifyTimeline(app: RunningApp): Promise<void> {
  const { storage } = app.phone;
  await app.waitForLabel(MOMENT_CARD_PATTERN);
  await app.waitUntil('an image whose file exists', () =>
    app.listNodes({ includesHidden: true }).some(({ props }) => {
      const uri = imagePropsSchema.safeParse(props).data?.source[0].uri;
      return uri !== undefined && storage.getStats(uri)?.isFile();
    }),
  );
}

async function visitOverview(app: RunningApp): Promise<void> {
  await app.press('Year by year');
  await app.waitForTestId('moment-tile');
  await app.press('Back');
}

async function visitTabs(app: RunningApp): Promise<void> {
  await app.press('Family');
  await app.waitForLabel(/^Add/);
  await app.press('Search');
  await app.typeText(/^Search/, 'pier');
  await app.waitForLabel(MOMENT_CARD_PATTERN);
  await app.press('Timeline');
  await app.waitForLabel('Add a moment');
  await app.press('Settings');
}

async function shareStorybook(app: RunningApp): Promise<void> {
  await app.press('Make a storybook');
  await app.press('Make my storybook');
  await app.press('Share');
  const { bytes } = await app.waitUntil('a shared file', () =>
    app.phone.shareSheet.sharedFiles.at(0),
  );
  const book = await PDFDocument.load(bytes);
  assert.equal(book.getTitle(), STORY_NAME, 'the storybook has another title');
  await app.press('Back');
  await app.waitForLabel('Make my storybook');
  await app.press('Back');
}

async function saveBackup(app: RunningApp): Promise<void> {
  await app.press(/^Back up to a file/);
  await app.press('Make backup');
  await app.press('Save');
  const { bytes } = await app.waitUntil('a saved file', () =>
    app.phone.documentPicker.savedFiles.at(0),
  );
  assert(
    Object.keys(unzipSync(bytes)).some(name => name.endsWith('.jpg')),
    'the backup holds no photo',
  );
  await app.waitForLabel('Your backup is done');
}

/** The second text falls within the autosave interval, whose timer Android holds in the background. */
async function leaveWhileWriting(app: RunningApp): Promise<void> {
  await app.press('Add a moment');
  await app.typeText('Title', 'The');
  await app.typeText('Title', DRAFT_TITLE);
  app.setAppState('background');
  await app.waitUntil('the draft to be stored', () =>
    readDraftsAsJson(app.phone).includes(DRAFT_TITLE),
  );
}

function readDraftsAsJson({ storage }: FakePhone): string {
  const database = new Sqlite(storage.getHostPath(`/${DATABASE_FILE_NAME}`), {
    readonly: true,
  });
  const rows = database.prepare('select * from drafts').all();
  database.close();
  return JSON.stringify(rows);
}
