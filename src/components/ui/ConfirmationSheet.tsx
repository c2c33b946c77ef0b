import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  answerConfirmation,
  useConfirmationStore,
} from '@/stores/confirmation-store';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question of `confirmAction`. It is mounted once, at the root. */
export function ConfirmationSheet(): ReactNode {
  const { request, isOpen } = useConfirmationStore();
  if (!request) return null;
  return (
    <Sheet
      key={request.id}
      isOpen={isOpen}
      onClose={() => answerConfirmation(false)}
      title={request.title}
      hasCloseButton={false}
    >
      <Text className="-mt-1 text-center text-muted-foreground">
        {request.message}
      </Text>
      <View className="gap-2 pt-2">
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'destructive' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button
          label={request.cancelLabel ?? 'Cancel'}
          variant="secondary"
          onPress={() => answerConfirmation(false)}
        />
      </View>
    </Sheet>
  );
}
