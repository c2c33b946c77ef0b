import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { openDatabase } from '@/db/database';
import { invalidateTables } from '@/hooks/query-client';
import { ServicesContext } from '@/hooks/use-services';
import { showError } from '@/stores/notices';
import type { Services } from '@/services/services';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Opens the database, and renders `children` once it is ready. */
export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): ReactNode {
  const queryClient = useQueryClient();
  const {
    data: appServices,
    error,
    refetch,
  } = useQuery({
    queryKey: ['appServices'],
    queryFn: async () => ({
      ...services,
      database: await openDatabase(services),
    }),
    staleTime: 'static',
    throwOnError: false,
  });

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

  if (error)
    return <DatabaseErrorScreen error={error} onRetry={() => void refetch()} />;
  if (!appServices) return null;
  return <ServicesContext value={appServices}>{children}</ServicesContext>;
}
