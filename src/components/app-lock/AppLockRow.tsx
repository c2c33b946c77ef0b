import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import {
  IS_APP_LOCK_ENABLED,
  setAppLockEnabled,
} from '@/lib/app-lock/app-lock-setting';
import { SwitchRow } from '../ui/SwitchRow';

export function AppLockRow(): ReactNode {
  const services = useServices();
  const isEnabled = useSetting(IS_APP_LOCK_ENABLED);
  const { mutate, isPending } = useMutation({
    mutationFn: (isOn: boolean) => setAppLockEnabled(services, isOn),
  });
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
