import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { describeEmptySelection } from '@/domain/moment-selection/descriptions';
import { NO_MOMENTS } from '@/domain/moment-selection/id-scope';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import { senderFormSchema } from '@/domain/relatives/sent-story';
import { formatCount } from '@/domain/text';
import { useOpenChecklist } from '@/hooks/moment-selection/use-checklist';
import { useSelectionSummary } from '@/hooks/moment-selection/use-selection';
import { useSenderName } from '@/hooks/relatives/use-sender-name';
import { MomentSelectionRow } from '../moment-selection/MomentSelectionRow';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';

interface SendFormProps {
  selection: MomentSelection;
  onChangeSelection: (selection: MomentSelection) => void;
  onSubmit: (senderName: string) => void;
}

export function SendForm({
  selection,
  onChangeSelection,
  onSubmit,
}: SendFormProps): ReactNode {
  const [proposedName = '', storeName] = useSenderName();
  const summary = useSelectionSummary(selection);
  const openChecklist = useOpenChecklist();
  const { control, handleSubmit } = useForm({
    values: { senderName: proposedName },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(senderFormSchema),
  });
  const submitForm = handleSubmit(({ senderName }) => {
    storeName(senderName);
    onSubmit(senderName);
  });
  const isEmptyScope =
    summary?.momentCount === 0 && !isEqual(selection.scope, NO_MOMENTS);

  return (
    <>
      <ScreenBody>
        <StepIntro
          icon={Send}
          title="Send moments to a relative"
          message="They can add them to their own story, or just read them in a browser."
        />
        <ListGroup
          footer={
            isEmptyScope
              ? describeEmptySelection(summary)
              : 'Their photos, recordings and people go too. Your notes on people and the rest of your story stay here.'
          }
        >
          <MomentSelectionRow
            title="Moments"
            selection={selection}
            onChange={onChangeSelection}
          />
        </ListGroup>
        <FormTextField
          control={control}
          name="senderName"
          label="Your name"
          placeholder="As they know you"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </ScreenBody>
      <ScreenFooter>
        {summary?.momentCount ? (
          <Button
            label={`Pack ${formatCount(summary.momentCount, 'moment')}`}
            onPress={() => void submitForm()}
          />
        ) : (
          <Button
            label="Choose moments"
            onPress={() =>
              openChecklist({ selection, onDone: onChangeSelection })
            }
          />
        )}
      </ScreenFooter>
    </>
  );
}
