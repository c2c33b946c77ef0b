import { useEffect } from 'react';
import { settings } from '@/db/schema/device';
import { categories, stories } from '@/db/schema/records';
import { readDestination } from '@/lib/shared-photos/read-destination';
import { publishDestination } from '@/lib/shared-photos/share-queue';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

/** Keeps the Share Extension told of the open story, as it has no database. */
export function useShareDestination(): void {
  const services = useServices();
  const { data: destination } = useDatabaseQuery({
    key: ['shareDestination'],
    tables: [stories, categories, settings],
    read: readDestination,
  });
  useEffect(() => {
    if (destination === undefined) return;
    publishDestination(services, destination).catch(console.error);
  }, [services, destination]);
}
