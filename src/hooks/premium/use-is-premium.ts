import { ENTITLEMENT } from '@/lib/premium/entitlement';
import { useSetting } from '../use-setting';

/** For display only: use cases read the entitlement themselves. */
export function useIsPremium(): boolean {
  return useSetting(ENTITLEMENT)?.isPremium ?? false;
}
