import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { UserFacingError } from '@/domain/errors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody } from '../ui/Screen';
import { Text } from '../ui/Text';

const DEFAULT_MESSAGE =
  'Nothing has been changed or deleted. Check that your phone has some free space, restart it, and try again. Please don’t delete the app: your story is inside it.';

export function DatabaseErrorScreen({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  const isExpected = error instanceof UserFacingError;
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={DatabaseIcon}
          title="Your story can’t be opened"
          message={isExpected ? error.userMessage : DEFAULT_MESSAGE}
        >
          <Button label="Try again" onPress={onRetry} />
          {!isExpected && (
            <Text variant="secondary" selectable className="text-center">
              {error.message}
            </Text>
          )}
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
