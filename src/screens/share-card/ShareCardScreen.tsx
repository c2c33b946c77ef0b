import type { ReactNode } from 'react';
import { MomentNotFound } from '@/components/moment-detail/MomentNotFound';
import {
  ShareCardForm,
  ShareCardSkeleton,
} from '@/components/share-card/ShareCardForm';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useShareableMoment } from '@/hooks/share-card/use-shareable-moment';
import type { StackScreenProps } from '@/navigation/routes';

export function ShareCardScreen({
  route: {
    params: { momentId, includesPrivate },
  },
}: StackScreenProps<'ShareCard'>): ReactNode {
  const moment = useShareableMoment(momentId, { includesPrivate });
  if (moment === null) return <MomentNotFound />;
  return (
    <Screen>
      <StackHeader title="Share card" dismissKind="close" />
      {moment ? <ShareCardForm moment={moment} /> : <ShareCardSkeleton />}
    </Screen>
  );
}
