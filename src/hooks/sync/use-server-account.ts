import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { countRecords } from '@/db/repositories/batch-keys';
import { listStories } from '@/db/repositories/stories';
import { createRecoveryPhrase } from '@/domain/recovery-phrase';
import type { AppServices } from '@/lib/app-services';
import {
  connectServer,
  hasOtherPhrase,
  LAST_SYNC_AT,
  readServerAccount,
} from '@/lib/cloud/cloud-config';
import {
  fetchServerUsage,
  registerServerAccount,
  verifyServerAccount,
  type ServerAccount,
  type ServerUsage,
} from '@/lib/cloud/server-account';
import { confirmAction } from '@/stores/confirmation-store';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';
import { useSyncScheduler } from './use-sync';

/** Registers an account with a new phrase. The form shows `error` itself. */
export function useRegisterServerAccount(
  onRegistered: (account: ServerAccount) => void,
): UseMutationResult<
  ServerAccount,
  Error,
  { serverUrl: string; setupCode: string }
> {
  return useMutation({
    mutationFn: async ({ serverUrl, setupCode }) => {
      const account = { serverUrl, phrase: createRecoveryPhrase() };
      await registerServerAccount(account, setupCode);
      return account;
    },
    onSuccess: onRegistered,
    onError: () => undefined,
    gcTime: 0,
  });
}

/**
 * Its data is the ids of the stories from before joining, or null when the user
 * declines. The form shows `error` itself.
 */
export function useJoinServer(): UseMutationResult<
  string[] | null,
  Error,
  ServerAccount
> {
  const services = useServices();
  const scheduler = useSyncScheduler();
  return useMutation({
    mutationFn: async account => {
      await verifyServerAccount(account);
      if (!(await confirmUpload(services, account))) return null;
      const stories = await services.database.read(listStories);
      await scheduler.changeCloud(() => connectServer(services, account));
      return stories.map(({ id }) => id);
    },
    onError: () => undefined,
    gcTime: 0,
  });
}

/** Returns undefined while the server has not answered. The status card says why. */
export function useServerUsage(serverUrl: string): ServerUsage | undefined {
  const services = useServices();
  const lastSyncAt = useSetting(LAST_SYNC_AT);
  return useQuery({
    queryKey: ['serverUsage', serverUrl, lastSyncAt],
    queryFn: async () =>
      fetchServerUsage(await readServerAccount(services, serverUrl)),
    enabled: lastSyncAt !== undefined,
    placeholderData: previousUsage => previousUsage,
    gcTime: 0,
    throwOnError: false,
  }).data;
}

/** Its data is the phrase, or null when the phone's owner was not verified. */
export function useRevealPhrase(
  serverUrl: string,
): UseMutationResult<string | null, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const verification =
        await services.deviceLock.verifyOwner('Show your 12 words');
      if (verification === 'notVerified') return null;
      return (await readServerAccount(services, serverUrl)).phrase;
    },
    gcTime: 0,
  });
}

/** The phrase may be a relative's, whose phones would then receive this device's stories. */
async function confirmUpload(
  services: AppServices,
  { phrase }: ServerAccount,
): Promise<boolean> {
  if ((await services.database.read(countRecords)) === 0) return true;
  const warning = (await hasOtherPhrase(services, phrase))
    ? '\n\nThis phone will forget the 12 words it has now, and stop keeping in step with the phones that use them.'
    : '';
  return confirmAction({
    title: 'Share the stories on this phone?',
    message: `Every story here, Private moments too, will be copied to every phone that uses these 12 words. That can’t be undone.${warning}`,
    confirmLabel: 'Share and join',
  });
}
