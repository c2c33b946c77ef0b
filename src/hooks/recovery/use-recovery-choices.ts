import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { writeSetting } from '@/db/repositories/settings';
import { DEFAULT_STORY_NAME } from '@/domain/story';
import { LAST_SYNC_AT, type CloudConfig } from '@/lib/cloud/cloud-config';
import {
  findRestorableSnapshot,
  type SnapshotSummary,
} from '@/lib/recovery/find-snapshot';
import { RECOVERY_STEP, type RecoveryStep } from '@/lib/recovery/recovery-step';
import { restoreSnapshot } from '@/lib/recovery/replace-database';
import { createStory } from '@/lib/stories/create-story';
import { confirmAction } from '@/stores/confirmation-store';
import { useCloudConfig } from '../sync/use-sync';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';
import { ReplaceDatabaseContext } from './use-app-database';
import { useFoundPhotos } from './use-found-photos';

export interface RecoverySources {
  snapshot: SnapshotSummary | null;
  cloudKind: CloudConfig['kind'];
  lastSyncAt: number | null;
  foundPhotoCount: number;
}

type OtherChoice = 'cloud' | 'backup' | 'photos' | 'newStory';

/** Returns null until every source is read. */
export function useRecoverySources(): RecoverySources | null {
  const services = useServices();
  const cloudConfig = useCloudConfig();
  const lastSyncAt = useSetting(LAST_SYNC_AT);
  const foundPhotos = useFoundPhotos();
  const { data: snapshot } = useQuery({
    queryKey: ['restorableSnapshot'],
    queryFn: () => findRestorableSnapshot(services),
  });
  if (snapshot === undefined || lastSyncAt === undefined) return null;
  if (!cloudConfig || !foundPhotos) return null;
  return {
    snapshot,
    cloudKind: cloudConfig.kind,
    lastSyncAt,
    foundPhotoCount: foundPhotos.length,
  };
}

export function useRestoreSnapshot(snapshot: SnapshotSummary): () => void {
  const services = useServices();
  const replaceDatabase = useContext(ReplaceDatabaseContext);
  if (!replaceDatabase) {
    throw new Error('useRestoreSnapshot needs a ServicesProvider');
  }
  return () =>
    replaceDatabase(services.database, () =>
      restoreSnapshot(services, snapshot),
    );
}

/** Asks first when there is a snapshot, which is not offered again once a story is open. */
export function useOtherChoice({
  snapshot,
  cloudKind,
}: RecoverySources): (choice: OtherChoice) => void {
  const services = useServices();
  const navigation = useNavigation();
  const writeStep = (step: RecoveryStep): Promise<void> =>
    services.database.write(transaction =>
      writeSetting(transaction, RECOVERY_STEP, step),
    );

  const handlers: Record<OtherChoice, () => Promise<void> | void> = {
    cloud: async () => {
      await writeStep('cloudChosen');
      navigation.navigate('CloudCheck');
      if (cloudKind === 'none') navigation.navigate('JoinServer');
    },
    backup: () => navigation.navigate('Restore'),
    photos: async () => {
      await writeStep('photosChosen');
      await createStory(services, DEFAULT_STORY_NAME);
    },
    newStory: () => navigation.navigate('Welcome'),
  };

  return useMutation({
    mutationFn: async (choice: OtherChoice) => {
      if (!snapshot || (await confirmSkippingSnapshot()))
        await handlers[choice]();
    },
  }).mutate;
}

function confirmSkippingSnapshot(): Promise<boolean> {
  return confirmAction({
    title: 'Go on without the spare copy?',
    message:
      'It may hold things that are nowhere else. Once another story is open, it won’t be offered again.',
    confirmLabel: 'Go on without it',
    cancelLabel: 'Go back',
    isDestructive: true,
  });
}
