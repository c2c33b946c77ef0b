import { countManifest } from '@/domain/backup/manifest';
import { readBackup } from '@/lib/backup/read-backup';
import type { NodeDevice } from '../node/node-device';
import { TASK_OPTIONS } from './run-command';

export async function inspectBackup(
  device: NodeDevice,
  path: string,
): Promise<unknown> {
  const { manifest } = await readBackup(device, path, TASK_OPTIONS);
  const { momentCount, personCount, photoCount } = countManifest(manifest);
  return {
    storyName: manifest.story.name,
    momentCount,
    personCount,
    photoCount,
  };
}
