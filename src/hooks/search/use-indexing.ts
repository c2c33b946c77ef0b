import { useEffect } from 'react';
import {
  startSearchIndexing,
  startSystemIndexing,
} from '@/lib/search/start-indexing';
import { useServices } from '../use-services';

export function useIndexing(): void {
  const services = useServices();
  useEffect(() => startSearchIndexing(services), [services]);
  useEffect(() => startSystemIndexing(services), [services]);
}
