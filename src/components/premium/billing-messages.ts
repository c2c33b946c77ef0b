import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { BillingStatus } from '@/hooks/premium/use-billing';

type UnsuccessfulStatus = Exclude<BillingStatus, 'purchased'>;

export const BILLING_MESSAGES: Record<
  UnsuccessfulStatus,
  { icon: LucideIcon; title: string; message: string }
> = {
  pending: {
    icon: Hourglass,
    title: 'Waiting for the payment',
    message: 'Premium will unlock by itself once the payment is approved.',
  },
  cancelled: {
    icon: Info,
    title: 'Cancelled',
    message: 'You haven’t been charged.',
  },
  failed: {
    icon: CircleAlert,
    title: 'That didn’t go through',
    message: 'Check the payment details in your store account, then try again.',
  },
  unreachable: {
    icon: CloudOff,
    title: 'The store can’t be reached',
    message: 'Check your connection, then try again.',
  },
  notPurchased: {
    icon: Info,
    title: 'Nothing to restore',
    message:
      'Check that this phone uses the store account that bought Premium.',
  },
  refunded: {
    icon: Info,
    title: 'Your purchase was refunded',
    message: 'Everything you added is still here, and you can still edit it.',
  },
};
