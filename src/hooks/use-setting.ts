import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';
import { settings } from '@/db/schema/device';
import { useDatabaseQuery, type DatabaseQuery } from './use-database-query';
import { useMutation } from './use-mutation';
import { useServices } from './use-services';

/** Returns undefined until the value is read. */
export function useSetting<Value>(setting: Setting<Value>): Value | undefined {
  return useDatabaseQuery(createSettingQuery(setting)).data;
}

export function createSettingQuery<Value>(
  setting: Setting<Value>,
): DatabaseQuery<Value> {
  return {
    key: ['setting', setting.key],
    tables: [settings],
    read: connection => readSetting(connection, setting),
  };
}

export function useSetSetting<Value>(
  setting: Setting<Value>,
): (value: Value) => void {
  const { database } = useServices();
  return useMutation({
    mutationFn: (value: Value) =>
      database.write(transaction => writeSetting(transaction, setting, value)),
  }).mutate;
}
