import { DatabaseFullError } from '@/db/errors';
import { summarizeCloudCheck } from '@/lib/sync/cloud-check-summary';
import { summarizeSync } from '@/lib/sync/sync-summary';

const CONTEXT = {
  isICloud: true,
  lastSyncAt: 0,
  time: 0,
  unsyncedRecordCount: 0,
};
const DAMAGED_STATUS = { state: 'upToDate', unreadableObjectCount: 1 } as const;

it.each([
  ['the status', summarizeSync(DAMAGED_STATUS, CONTEXT)],
  ['the first screen', summarizeCloudCheck(DAMAGED_STATUS, true)],
])('%s says how to repair a damaged cloud', (_name, { message }) => {
  expect(message).toContain('Check now');
});

it('shows some progress at the start of a large upload', () => {
  const { progress } = summarizeSync(
    {
      state: 'syncing',
      progress: { step: 'push', completedCount: 0, totalCount: 10_000 },
    },
    CONTEXT,
  );

  expect(progress).toBeGreaterThan(0.05);
});

it.each([
  ['the database', new DatabaseFullError()],
  ['a file', Object.assign(new Error('write failed'), { code: 'ENOSPC' })],
])('says that the phone is full when %s cannot be written', (_name, error) => {
  const { message } = summarizeSync({ state: 'failed', error }, CONTEXT);

  expect(message).toContain('out of space');
});
