import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import {
  formatPrintPosition,
  type ScanSession,
} from '@/domain/prints/scan-session';
import { useOpenedPrint } from '@/hooks/prints/use-opened-print';
import { useStepPrint } from '@/hooks/prints/use-show-print';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StackHeader } from '../ui/StackHeader';
import { PrintForm } from './PrintForm';

/** The session's current print. Mount it anew for each `printIndex`. */
export function PrintStep({ session }: { session: ScanSession }): ReactNode {
  const { prints, printIndex } = session;
  const { data: opened, error, refetch } = useOpenedPrint(printIndex);
  const stepPrint = useStepPrint(session);
  if (opened) {
    return (
      <PrintForm
        key={opened.state.form.id}
        session={session}
        opened={opened}
        onReopen={refetch}
      />
    );
  }

  const isLoading = opened === undefined && !error;
  const nextLabel = printIndex === prints.length - 1 ? 'Finish' : 'Next print';
  return (
    <>
      <StackHeader
        title={formatPrintPosition(session)}
        onDismiss={
          printIndex > 0 && !isLoading ? () => stepPrint(-1) : undefined
        }
      />
      <ScreenBody>
        {isLoading && (
          <>
            <Skeleton className="h-64" />
            <Skeleton className="mt-16 h-52" />
          </>
        )}
        {opened === null && (
          <EmptyState
            icon={ImageOff}
            title="This print was deleted"
            message="If you had saved it, look in Settings, under Recently deleted. If not, take its picture again."
          />
        )}
        {opened === undefined && !isLoading && (
          <ErrorState
            title="This print couldn’t be cut out"
            error={error}
            onRetry={refetch}
          />
        )}
      </ScreenBody>
      {!isLoading && (
        <ScreenFooter>
          <Button
            label={error ? 'Skip this print' : nextLabel}
            variant="secondary"
            onPress={() => stepPrint(1)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
