import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { DEFAULT_STORY_NAME, storySchema } from '@/domain/story';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

const storyFormSchema = storySchema.pick({ name: true });

interface StoryNameFormProps {
  initialName?: string;
  submitLabel: string;
  isBusy: boolean;
  onSubmit: (name: string) => void;
  /** `skipName` submits the default name, unless one has been typed. */
  renderFooter?: (skipName: () => void) => ReactNode;
}

export function StoryNameForm({
  initialName = '',
  submitLabel,
  isBusy,
  onSubmit,
  renderFooter,
}: StoryNameFormProps): ReactNode {
  // A placeholder cannot wrap, and the long one just fits a 320-point screen at a fontScale of 1.
  const { fontScale } = useWindowDimensions();
  const placeholder =
    fontScale > 1 ? 'e.g. My story' : 'For example, Margaret’s story';
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(storyFormSchema),
    defaultValues: { name: initialName },
  });

  function submitForm(): void {
    if (!isBusy) void handleSubmit(({ name }) => onSubmit(name))();
  }

  function skipName(): void {
    if (getValues('name').trim() === '') onSubmit(DEFAULT_STORY_NAME);
    else submitForm();
  }

  return (
    <>
      <View className="gap-3">
        <FormTextField
          control={control}
          name="name"
          label="Name of the story"
          placeholder={placeholder}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
      </View>
      {renderFooter?.(skipName)}
    </>
  );
}
