import FileX from 'lucide-react-native/icons/file-x';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { getUserMessage } from '@/domain/errors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { LastImportCallout } from './LastImportCallout';

interface ImportIntroductionProps {
  error: Error | null;
  isReading: boolean;
  onChooseFile: () => void;
}

export function ImportIntroduction({
  error,
  isReading,
  onChooseFile,
}: ImportIntroductionProps): ReactNode {
  return (
    <>
      <ScreenBody>
        {error ? (
          <EmptyState
            icon={FileX}
            title="This file can’t be read"
            message={getUserMessage(error)}
          />
        ) : (
          <EmptyState
            icon={Network}
            title="Already have a tree?"
            message="Export it as a GEDCOM file from Ancestry, MyHeritage, FamilySearch or any family history program, and choose it here. You’ll see who will be added first."
          />
        )}
        {!error && <LastImportCallout />}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={error ? 'Choose another file' : 'Choose a file'}
          isBusy={isReading}
          onPress={onChooseFile}
        />
      </ScreenFooter>
    </>
  );
}
