import type { ReactNode } from 'react';
import { LoadingScreen } from '@/components/app/LoadingScreen';
import { MomentNotFound } from '@/components/moment-detail/MomentNotFound';
import { AskSteps } from '@/components/relatives/AskSteps';
import { useMoment } from '@/hooks/moments/use-moment';
import type { StackScreenProps } from '@/navigation/routes';

export function AskRelativeScreen({
  route: { params },
}: StackScreenProps<'AskRelative'>): ReactNode {
  return 'prompt' in params ? (
    <AskSteps topic={params} />
  ) : (
    <MomentTopic momentId={params.momentId} />
  );
}

function MomentTopic({ momentId }: { momentId: string }): ReactNode {
  const moment = useMoment(momentId);
  if (moment === null) return <MomentNotFound />;
  return moment ? <AskSteps topic={{ moment }} /> : <LoadingScreen />;
}
