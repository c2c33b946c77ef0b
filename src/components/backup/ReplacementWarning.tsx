import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useHasCloud } from '@/hooks/sync/use-sync';
import { Callout } from '../ui/Callout';

export function ReplacementWarning(): ReactNode {
  if (!useHasCloud()) return null;
  return (
    <Callout
      icon={TabletSmartphone}
      title="This replaces it on every phone"
      message="Each phone that shares your cloud gets the backup in its place."
    />
  );
}
