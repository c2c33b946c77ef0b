import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '@/lib/app-services';
import {
  applyBillingResult,
  type EntitlementChange,
} from '@/lib/premium/apply-billing-result';
import type { BillingResult } from '@/services/billing';
import { showNotice } from '@/stores/notices';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

type BillingRequest = 'getEntitlement' | 'purchasePremium' | 'restorePurchase';

export type BillingStatus = BillingResult['status'];

const CHANGE_NOTICES: Record<EntitlementChange, string> = {
  granted: 'Premium is unlocked. Thank you.',
  revoked: 'Premium was refunded. Everything you added is still here.',
};

async function sendBillingRequest(
  services: AppServices,
  request: BillingRequest,
): Promise<BillingStatus> {
  const result = await services.billing[request]();
  const change = await applyBillingResult(services, result);
  if (change) showNotice(CHANGE_NOTICES[change]);
  return result.status;
}

export function useBillingRequest(
  request: Exclude<BillingRequest, 'getEntitlement'>,
): UseMutationResult<BillingStatus, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => sendBillingRequest(services, request),
  });
}

/** The store's price and the state of any earlier purchase, read afresh on each mount. */
export function usePremiumOffer(): UseQueryResult<{
  price: string | null;
  status: BillingStatus;
}> {
  const services = useServices();
  return useQuery({
    queryKey: ['premiumOffer'],
    queryFn: async () => {
      const [price, status] = await Promise.all([
        services.billing.getPrice(),
        sendBillingRequest(services, 'getEntitlement'),
      ]);
      return { price, status };
    },
    gcTime: 0,
    throwOnError: false,
  });
}

/** Picks up approvals, refunds and purchases from other devices: at launch, on return and when told. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  useEffect(() => {
    function refreshEntitlement(): void {
      sendBillingRequest(services, 'getEntitlement').catch(console.error);
    }
    refreshEntitlement();
    const unsubscribe = services.billing.subscribe(refreshEntitlement);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') refreshEntitlement();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [services]);
}
