import { randomUUID } from 'node:crypto';
import sharp, { type Exif } from 'sharp';
import { findMoment, listMoments } from '@/db/repositories/moments';
import { createMomentInput, type MomentInput } from '@/domain/moment-input';
import { saveMoment } from '@/lib/moments/save-moment';
import { importPhoto } from '@/lib/photos/import-photo';
import { createStory } from '@/lib/stories/create-story';
import { setPremium } from '../../dev/demo/set-premium';
import { createTestServices, type TestServices } from './create-test-services';

/** A phone with one empty story, which is open. */
export async function createTestStory({ isPremium = false } = {}) {
  const services = await createTestServices();
  if (isPremium) await setPremium(services, true);
  const story = await createStory(services, 'My story');
  return { ...services, storyId: story.id };
}

export type TestStory = Awaited<ReturnType<typeof createTestStory>>;

export function buildMomentInput(
  storyId: string,
  overrides: Partial<MomentInput> = {},
) {
  return createMomentInput({
    id: randomUUID(),
    storyId,
    title: 'A day at the seaside',
    startDate: '1987-06-14',
    precision: 'day',
    ...overrides,
  });
}

/** Saves a moment through the use case, and returns its input. */
export async function addMoment(
  story: TestStory,
  overrides: Partial<MomentInput> = {},
) {
  const input = buildMomentInput(story.storyId, overrides);
  await saveMoment(story, input);
  return input;
}

export async function addMoments(story: TestStory, momentCount: number) {
  for (let index = 1; index <= momentCount; index++) {
    await addMoment(story, { title: `Moment ${index}` });
  }
}

export function readMoment({ database }: TestServices, momentId: string) {
  return database.read(connection => findMoment(connection, momentId));
}

export function readMoments({ database, storyId }: TestStory) {
  return database.read(connection => listMoments(connection, { storyId }));
}

interface JpegOptions {
  width?: number;
  height?: number;
  color?: string;
  /** As EXIF writes it: `1958:07:21 14:30:00`. */
  takenAt?: string;
  location?: { lat: number; lng: number };
  exif?: Exif;
}

export async function buildJpeg(options: JpegOptions = {}) {
  const {
    width = 64,
    height = 48,
    color = '#7A9E9F',
    takenAt,
    location,
    exif,
  } = options;
  return sharp({ create: { width, height, channels: 3, background: color } })
    .withExif({
      IFD2: takenAt ? { DateTimeOriginal: takenAt } : {},
      IFD3: location ? buildGpsTags(location) : {},
      ...exif,
    })
    .jpeg()
    .toBuffer();
}

function buildGpsTags({ lat, lng }: { lat: number; lng: number }) {
  const formatDegrees = (degrees: number) =>
    `${Math.round(Math.abs(degrees) * 1e4)}/10000 0/1 0/1`;
  return {
    GPSLatitudeRef: lat < 0 ? 'S' : 'N',
    GPSLatitude: formatDegrees(lat),
    GPSLongitudeRef: lng < 0 ? 'W' : 'E',
    GPSLongitude: formatDegrees(lng),
  };
}

export async function writeCacheFile(
  { fileSystem }: TestServices,
  bytes: Uint8Array,
) {
  const path = `${fileSystem.cacheDirectory}/${randomUUID()}`;
  await fileSystem.writeBytes(path, bytes);
  return path;
}

/** Imports a small JPEG, ready to be passed in a moment's `photos`. */
export async function importTestPhoto(
  services: TestServices,
  options?: JpegOptions,
) {
  return importPhoto(
    services,
    await writeCacheFile(services, await buildJpeg(options)),
  );
}
