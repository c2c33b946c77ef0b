import { useEffect } from 'react';
import { startDatabaseMaintenance } from '@/lib/recovery/maintain-database';
import { runMaintenance } from '@/lib/run-maintenance';
import { useServices } from './use-services';

/** Defers the clean-up until the first screen is idle. */
const START_DELAY_MS = 10_000;

export function useMaintenance(): void {
  const services = useServices();
  useEffect(() => {
    const timer = setTimeout(() => {
      runMaintenance(services).catch(console.error);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);
  useEffect(() => startDatabaseMaintenance(services), [services]);
}
