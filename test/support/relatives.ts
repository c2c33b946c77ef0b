import { findActiveStory } from '@/db/repositories/stories';
import {
  createSelection,
  type MomentSelection,
} from '@/domain/moment-selection/selection';
import {
  createReceiveChoices,
  type ReceiveChoices,
} from '@/domain/relatives/choices';
import type { MomentChoice } from '@/domain/relatives/plan-moments';
import { planReceive } from '@/domain/relatives/plan-receive';
import { createBackup } from '@/lib/backup/create-backup';
import { readReceiveTarget } from '@/lib/relatives/read-receive-target';
import { readReceivedFile } from '@/lib/relatives/read-received-file';
import { receiveMoments } from '@/lib/relatives/receive-moments';
import { runInSlices } from '@/lib/time-slicing';
import {
  backUpStory,
  createTaskOptions,
  readActiveRecords,
  restoreBytes,
} from './backup';
import type { TestServices } from './create-test-services';
import { createTestStory, writeCacheFile, type TestStory } from './factories';

interface TestChoices extends Partial<ReceiveChoices> {
  /** The choice for each moment of the file, by its title. */
  byTitle?: Record<string, MomentChoice>;
}

export function createPremiumStory() {
  return createTestStory({ isPremium: true });
}

/** Returns the bytes of the sent file. Without `overrides`, it holds every moment that is not Private. */
export async function sendMoments(
  services: TestServices,
  senderName: string,
  overrides: Partial<MomentSelection> = {},
) {
  const story = await services.database.read(findActiveStory);
  const selection = createSelection(story.id, overrides);
  const { path } = await createBackup(
    services,
    { story, isFamilyCopy: true, sending: { selection, senderName } },
    createTaskOptions(),
  );
  return services.fileSystem.readBytes(path);
}

export async function createReceiveRequest(
  services: TestServices,
  bytes: Uint8Array,
  { byTitle = {}, ...overrides }: TestChoices = {},
) {
  const path = await writeCacheFile(services, bytes);
  const file = await readReceivedFile(services, path, createTaskOptions());
  const { senderName, moments } = file.manifest;
  const choices = {
    ...createReceiveChoices(senderName ?? 'Peter'),
    moments: new Map(
      moments
        .filter(({ title }) => title in byTitle)
        .map(({ id, title }) => [id, byTitle[title]]),
    ),
    ...overrides,
  };
  return {
    file,
    choices,
    story: await services.database.read(findActiveStory),
  };
}

export async function receiveBytes(
  services: TestServices,
  bytes: Uint8Array,
  choices?: TestChoices,
) {
  const request = await createReceiveRequest(services, bytes, choices);
  return receiveMoments(services, request, createTaskOptions());
}

/** Returns what the review would show. */
export async function planBytes(
  services: TestServices,
  bytes: Uint8Array,
  testChoices?: TestChoices,
) {
  const { file, choices, story } = await createReceiveRequest(
    services,
    bytes,
    testChoices,
  );
  const target = await services.database.read(connection =>
    readReceiveTarget(connection, story),
  );
  return runInSlices(
    planReceive(file.manifest, choices, target),
    createTaskOptions().signal,
  );
}

/** Moves a story to another phone through a backup, which gives every record a new id. */
export async function restoreOnNewPhone(story: TestStory): Promise<TestStory> {
  const phone = await createPremiumStory();
  const restored = await restoreBytes(phone, (await backUpStory(story)).bytes);
  return { ...phone, storyId: restored.story.id };
}

/** The open story's moments, as a reader sees them. */
export async function readMomentSummaries(services: TestServices) {
  const { moments, narrations, photos } = await readActiveRecords(services);
  return moments.map(({ id, title, text }) => ({
    title,
    text,
    narrations: narrations
      .filter(({ ownerId }) => ownerId === id)
      .map(narration => `${narration.narratorName}: ${narration.text}`),
    photoCount: photos.filter(({ ownerId }) => ownerId === id).length,
  }));
}
