import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_TEXT_LENGTH } from '@/domain/moment';
import type { MomentForm } from '@/domain/moment-form';
import { formatNumber } from '@/domain/text';
import { mergeClassNames } from '../ui/class-names';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

/** Neither field has a `maxLength`, which would silently cut pasted text short. */
export function WritingFields(): ReactNode {
  const title = useController<MomentForm, 'title'>({ name: 'title' });
  const text = useController<MomentForm, 'text'>({ name: 'text' });
  const prompt = useWatch<MomentForm, 'prompt'>({ name: 'prompt' });
  const { length } = text.field.value;

  return (
    <View className="gap-1">
      <TextInput
        label="Title"
        placeholder="Give it a title"
        variant="heading"
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={title.field.value}
        onChangeText={value =>
          title.field.onChange(value.replaceAll('\n', ' '))
        }
        className="min-h-11 py-1.5"
      />
      <FieldError message={title.fieldState.error?.message} />
      {prompt && (
        <Text variant="story" className="font-serif-italic text-primary">
          {prompt.question}
        </Text>
      )}
      <TextInput
        label="What happened"
        placeholder="What do you remember?"
        variant="story"
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        value={text.field.value}
        onChangeText={text.field.onChange}
        className="min-h-[64px]"
      />
      <Text
        variant="secondary"
        className={mergeClassNames(
          'text-right',
          length > MAX_TEXT_LENGTH && 'text-destructive',
        )}
      >
        {formatNumber(length)} / {formatNumber(MAX_TEXT_LENGTH)}
      </Text>
      <FieldError message={text.fieldState.error?.message} />
    </View>
  );
}
