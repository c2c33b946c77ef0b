import { useEffect } from 'react';
import { settings } from '@/db/schema/device';
import { categories, stories } from '@/db/schema/records';
import { readDestination } from '@/lib/shared-photos/read-destination';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

/** Publishes the open story to the Share Extension, which has no database. */
export function useShareDestination(): void {
  const { shareInbox } = useServices();
  const { data: destination } = useDatabaseQuery({
    key: ['shareDestination'],
    tables: [stories, categories, settings],
    read: readDestination,
  });
  useEffect(() => {
    if (destination === undefined) return;
    shareInbox.publishDestination(destination).catch(console.error);
  }, [shareInbox, destination]);
}
