import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Topic } from '@/domain/relatives/ask';
import type { ReplyEditor } from '@/hooks/relatives/use-reply-form';
import { DecadeButtons } from '../prompts/DecadeButtons';
import { YearPicker } from '../prompts/YearPicker';
import { FormTextField } from '../ui/FormTextField';
import { Text } from '../ui/Text';

export function ReplyFields({
  topic,
  reply: { control, year, setYear, submitReply, isSaving },
  isAsked,
}: {
  topic: Topic;
  reply: ReplyEditor;
  isAsked: boolean;
}): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="narratorName"
        label="Told by"
        placeholder="Their name"
        autoCapitalize="words"
      />
      <View className="gap-2">
        <FormTextField
          control={control}
          name="text"
          label="Their words"
          placeholder="Copy their message, then hold your finger here and choose Paste."
          multiline
          scrollEnabled={false}
          textAlignVertical="top"
          className="min-h-[160px]"
        />
        {isAsked && (
          <Text variant="secondary" className="px-4">
            No reply yet? The question waits under “From a relative”, in the
            timeline’s More menu.
          </Text>
        )}
      </View>
      {'prompt' in topic && (
        <View className="gap-2">
          <Text role="heading" variant="label" className="px-4">
            When was this?
          </Text>
          {year === null ? (
            <DecadeButtons isDisabled={isSaving} onSelect={submitReply} />
          ) : (
            <YearPicker year={year} onChange={setYear} />
          )}
        </View>
      )}
    </>
  );
}
