import { useQuery, useQueryClient } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { createContext, useState } from 'react';
import type { Database } from '@/db/database';
import type { AppServices } from '@/lib/app-services';
import { openAppDatabase } from '@/lib/recovery/open-app-database';
import { replaceDamagedDatabase } from '@/lib/recovery/replace-database';
import type { Services } from '@/services/services';
import { showNotice } from '@/stores/notices';

/** Unmounts the app, closes its database, runs `replaceFile`, and opens the app again. */
type ReplaceDatabase = (
  database: Database,
  replaceFile: () => Promise<void>,
) => void;

export const ReplaceDatabaseContext = createContext<ReplaceDatabase | null>(
  null,
);

interface Attempt {
  index: number;
  replacement?: { database: Database; replaceFile: () => Promise<void> };
}

interface AppDatabase {
  /** Undefined while the database is closed. */
  appServices: AppServices | undefined;
  error: Error | null;
  isReplacing: boolean;
  replaceDatabase: ReplaceDatabase;
  retry: () => void;
}

const QUERY_NAME = 'appServices';

/** Opens the database, and replaces it when a query finds it damaged. */
export function useAppDatabase(services: Services): AppDatabase {
  const queryClient = useQueryClient();
  const [attempt, setAttempt] = useState<Attempt>({ index: 0 });

  function startAttempt(replacement?: Attempt['replacement']): void {
    setAttempt({ index: attempt.index + 1, replacement });
  }

  async function repairFile(): Promise<void> {
    if ((await replaceDamagedDatabase(services)) === 'rebuilt') {
      showNotice('Heartwood has repaired itself. Your story is all there.');
    }
  }

  const { data, error } = useQuery({
    queryKey: [QUERY_NAME, attempt.index],
    queryFn: async (): Promise<AppServices> => {
      if (attempt.replacement) {
        await attempt.replacement.database.close();
        queryClient.removeQueries({
          predicate: ({ queryKey }) => queryKey[0] !== QUERY_NAME,
        });
        await attempt.replacement.replaceFile();
      }
      const database: Database = await openAppDatabase(
        services,
        once(() => startAttempt({ database, replaceFile: repairFile })),
      );
      return { ...services, database };
    },
    staleTime: 'static',
    throwOnError: false,
  });

  return {
    appServices: data,
    error,
    isReplacing: attempt.replacement !== undefined,
    replaceDatabase: (database, replaceFile) =>
      startAttempt({ database, replaceFile }),
    retry: () => startAttempt(),
  };
}
