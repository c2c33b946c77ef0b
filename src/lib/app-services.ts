import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

/** The services once the database is open. A use case picks the ones it needs. */
export type AppServices = Services & { database: Database };
