import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import {
  useBillingRequest,
  type BillingStatus,
} from '@/hooks/premium/use-billing';
import { useIsPremium } from '@/hooks/premium/use-is-premium';
import { showNotice } from '@/stores/notices';
import { ListRow } from '../ui/ListRow';
import { BILLING_MESSAGES } from './billing-messages';

export function PremiumRow(): ReactNode {
  const isPremium = useIsPremium();
  const restore = useBillingRequest('restorePurchase');
  if (isPremium) {
    return <ListRow title="Premium" icon={Sparkles} value="Unlocked" />;
  }
  if (restore.isPending) {
    return (
      <ListRow title="Restore purchase" icon={Sparkles} value="Checking…" />
    );
  }
  return (
    <ListRow
      title="Restore purchase"
      icon={Sparkles}
      onPress={() => restore.mutate(undefined, { onSuccess: reportStatus })}
    />
  );
}

function reportStatus(status: BillingStatus): void {
  if (status === 'purchased') return;
  const { title, message } = BILLING_MESSAGES[status];
  showNotice(`${title}. ${message}`);
}
