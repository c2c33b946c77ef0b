import { countManifest } from '@/domain/backup/manifest';
import { readBackup } from '@/lib/backup/read-backup';
import type { NodeDevice } from '../node/node-device';

export async function inspectBackup(
  device: NodeDevice,
  path: string,
): Promise<unknown> {
  const { manifest } = await readBackup(device, path);
  const { momentCount, personCount, photoCount } = countManifest(manifest);
  return {
    storyName: manifest.story.name,
    momentCount,
    personCount,
    photoCount,
  };
}
