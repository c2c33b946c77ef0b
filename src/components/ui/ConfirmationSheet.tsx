import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  answerConfirmation,
  useConfirmationStore,
  type Question,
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
      <Answers question={request} />
    </Sheet>
  );
}

function Answers({ question }: { question: Question }): ReactNode {
  const { alternative, isDestructive, recommendsCancel } = question;
  const isConfirmMain = !alternative && !recommendsCancel;
  // Yes and No stay together, but Cancel separates a destructive answer from the main one.
  const isCancelLast = !recommendsCancel && !(alternative && isDestructive);
  const [mainVariant, minorVariant] = isDestructive
    ? (['destructive', 'destructiveText'] as const)
    : (['primary', 'secondary'] as const);
  const confirmButton = (
    <Button
      label={question.confirmLabel}
      variant={isConfirmMain ? mainVariant : minorVariant}
      onPress={() => answerConfirmation(true)}
    />
  );
  return (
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
      {isCancelLast && confirmButton}
      <Button
        label={question.cancelLabel ?? 'Cancel'}
        variant={recommendsCancel ? 'primary' : 'secondary'}
        onPress={() => answerConfirmation(false)}
      />
      {!isCancelLast && confirmButton}
    </View>
  );
}
