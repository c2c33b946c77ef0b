import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { invalidateTables } from '@/hooks/query-client';
import {
  ReplaceDatabaseContext,
  useAppDatabase,
} from '@/hooks/recovery/use-app-database';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';
import { showError } from '@/stores/notices';
import { RepairScreen } from '../recovery/RepairScreen';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Opens the database, and renders `children` while it is open. */
export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): ReactNode {
  const queryClient = useQueryClient();
  const { appServices, error, isReplacing, replaceDatabase, retry } =
    useAppDatabase(services);

  useEffect(
    () =>
      appServices?.database.subscribe(tableNames =>
        invalidateTables(queryClient, tableNames),
      ),
    [appServices, queryClient],
  );
  useEffect(() => {
    if (error) services.launchScreen.hide().catch(showError);
  }, [error, services]);

  if (error) return <DatabaseErrorScreen error={error} onRetry={retry} />;
  if (!appServices) return isReplacing ? <RepairScreen /> : null;
  return (
    <ServicesContext value={appServices}>
      <ReplaceDatabaseContext value={replaceDatabase}>
        {children}
      </ReplaceDatabaseContext>
    </ServicesContext>
  );
}
