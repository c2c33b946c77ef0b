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
  const { alternative } = request;
  const safeVariant = alternative ? 'secondary' : 'primary';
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
        {alternative && (
          <Button
            label={alternative.label}
            onPress={() => {
              answerConfirmation(false);
              alternative.onPress();
            }}
          />
        )}
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'destructive' : safeVariant}
          onPress={() => answerConfirmation(true)}
        />
        <Button
          label={request.cancelLabel ?? 'Cancel'}
          variant={alternative ? 'text' : 'secondary'}
          onPress={() => answerConfirmation(false)}
        />
      </View>
    </Sheet>
  );
}
