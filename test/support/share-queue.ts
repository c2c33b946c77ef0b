import { range } from 'es-toolkit';
import type { ShareEntry } from '@/domain/share-queue';
import { enqueueShare } from '@/lib/shared-photos/share-queue';
import { buildJpeg, writeCacheFile, type TestStory } from './factories';

export function buildJpegs(photoCount: number) {
  return Promise.all(
    range(photoCount).map(n =>
      buildJpeg({ width: 60 + n, takenAt: '2019:08:17 15:20:00' }),
    ),
  );
}

export async function shareFiles(
  story: TestStory,
  files: Uint8Array[],
  details: Partial<ShareEntry> = {},
) {
  const paths = await Promise.all(
    files.map(bytes => writeCacheFile(story, bytes)),
  );
  await enqueueShare(
    story,
    { storyId: story.storyId, ...details },
    paths.map(path => ({ path, fileName: '' })),
  );
}
