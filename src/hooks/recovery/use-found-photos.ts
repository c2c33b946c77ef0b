import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useEffect, useState } from 'react';
import { fileDeletions } from '@/db/schema/device';
import { photoImages, photos } from '@/db/schema/records';
import type { AppServices } from '@/lib/app-services';
import type { AttachmentFile } from '@/lib/photos/discarded-files';
import {
  createFoundPhotoPicker,
  listFoundPhotos,
} from '@/lib/recovery/found-photos';
import { reconcileFoundFiles } from '@/lib/recovery/reconcile-found-files';
import { RECOVERY_STEP } from '@/lib/recovery/recovery-step';
import { showError } from '@/stores/notices';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';

/** Undefined while loading, and on a device that has never lost its database. */
export function useFoundPhotos(): AttachmentFile[] | undefined {
  const services = useServices();
  const step = useSetting(RECOVERY_STEP);
  return useQuery({
    queryKey: ['foundPhotos'],
    queryFn: () => listFoundPhotos(services),
    meta: {
      tableNames: [photos, photoImages, fileDeletions].map(getTableName),
    },
    enabled: Boolean(step),
  }).data;
}

/** Services whose picker returns the found photos. Leaving the screen deletes the found files that were imported. */
export function useFoundPhotoServices(): AppServices {
  const services = useServices();
  const navigation = useNavigation();
  const [importServices] = useState(() => ({
    ...services,
    photoPicker: createFoundPhotoPicker(services),
  }));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        reconcileFoundFiles(services).catch(showError);
      }),
    [navigation, services],
  );
  return importServices;
}
