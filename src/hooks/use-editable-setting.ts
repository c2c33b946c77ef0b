import { useState } from 'react';
import type { Setting } from '@/db/repositories/settings';
import { useSetSetting, useSetting } from './use-setting';

/** Like `useSetting`, but a change shows before it is stored, so quick presses add up. */
export function useEditableSetting<Value>(
  setting: Setting<Value>,
): [Value | undefined, (value: Value) => void] {
  const storedValue = useSetting(setting);
  const storeValue = useSetSetting(setting);
  const [changedValue, setChangedValue] = useState<Value>();
  return [
    changedValue ?? storedValue,
    value => {
      setChangedValue(value);
      storeValue(value);
    },
  ];
}
