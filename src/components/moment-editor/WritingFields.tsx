import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { isLongText } from '@/domain/moment';
import type { MomentForm } from '@/domain/moment-form';
import { MAX_NARRATION_LENGTH } from '@/domain/narration';
import { narrationFormSchema } from '@/domain/narration-form';
import { Callout } from '../ui/Callout';
import { CharacterCount } from '../ui/CharacterCount';
import { mergeClassNames } from '../ui/class-names';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

/** Neither field has a `maxLength`, which would silently cut pasted text short. */
export function WritingFields(): ReactNode {
  const prompt = useWatch<MomentForm, 'prompt'>({ name: 'prompt' });
  return (
    <View className="gap-1">
      <TitleField nextField="text" />
      {prompt && (
        <Text variant="story" className="font-serif-italic text-primary">
          {prompt.question}
        </Text>
      )}
      <StoryTextField
        placeholder={
          prompt ? 'Write your answer here' : 'What do you remember?'
        }
      />
    </View>
  );
}

interface TitleFieldProps {
  nextField: 'text' | 'startDate';
  /** Uses smaller type. */
  isCompact?: boolean;
}

export function TitleField({
  nextField,
  isCompact = false,
}: TitleFieldProps): ReactNode {
  const { setFocus } = useFormContext<MomentForm>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<MomentForm, 'title'>({ name: 'title' });

  function changeTitle(title: string): void {
    // In a multiline input, Return can arrive as a typed line break.
    if (title === `${value}\n`) setFocus(nextField);
    else onChange(title.replaceAll('\n', ' '));
  }
  return (
    <>
      <TextInput
        ref={ref}
        label="Title"
        placeholder="Give it a title"
        variant="heading"
        maxFontSizeMultiplier={1.6}
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        enterKeyHint="next"
        value={value}
        onChangeText={changeTitle}
        onSubmitEditing={() => setFocus(nextField)}
        className={mergeClassNames(
          'min-h-11 py-1.5',
          isCompact && 'text-[22px] leading-[28px]',
        )}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

function StoryTextField({ placeholder }: { placeholder: string }): ReactNode {
  const {
    field: { ref, value, onChange },
  } = useController<MomentForm, 'text'>({ name: 'text' });
  // Checked on every change: at Save it is too late to learn that the text is too long.
  const { error } = narrationFormSchema.shape.text.safeParse(value);
  return (
    <>
      <TextInput
        ref={ref}
        label="What happened"
        placeholder={placeholder}
        variant="story"
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        value={value}
        onChangeText={onChange}
        className="min-h-[84px]"
      />
      <FieldError message={error?.issues[0]?.message} />
      {isLongText(value) && (
        <CharacterCount count={value.length} maxCount={MAX_NARRATION_LENGTH} />
      )}
      {isLongText(value) && !error && (
        <Callout
          icon={BookOpen}
          title="That’s a long story. Keep going"
          message="Save keeps every word, on a card of its own on this moment’s page."
        />
      )}
    </>
  );
}
