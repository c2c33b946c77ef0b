import { useEffect } from 'react';
import { purgeExpiredRecords } from '@/lib/deletion/purge';
import { deleteUnreferencedPhotoFiles } from '@/lib/photos/delete-unreferenced-photo-files';
import { useServices } from './use-services';

/** Keeps the clean-up out of the way of the first screen. */
const START_DELAY_MS = 10_000;

export function useMaintenance(): void {
  const services = useServices();
  useEffect(() => {
    const timer = setTimeout(() => {
      purgeExpiredRecords(services)
        .then(() => deleteUnreferencedPhotoFiles(services))
        .catch(console.error);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);
}
