import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useSetAppLockEnabled } from '@/hooks/app-lock/use-app-lock';
import { useSetting } from '@/hooks/use-setting';
import { IS_APP_LOCK_ENABLED } from '@/lib/app-lock/app-lock-setting';
import { SwitchRow } from '../ui/SwitchRow';

export function AppLockRow(): ReactNode {
  const isEnabled = useSetting(IS_APP_LOCK_ENABLED);
  const { mutate, isPending } = useSetAppLockEnabled();
  return (
    <SwitchRow
      title="Lock the app"
      icon={ScanFace}
      isOn={isEnabled ?? false}
      isDisabled={isPending}
      onChange={mutate}
    />
  );
}
