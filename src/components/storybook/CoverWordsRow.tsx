import Feather from 'lucide-react-native/icons/feather';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_COVER_TEXT_LENGTHS } from '@/domain/story';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import {
  useCoverTextForm,
  type CoverTextField,
} from '@/hooks/storybook/use-story-cover';
import { Button } from '../ui/Button';
import { CharacterCount } from '../ui/CharacterCount';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import type { TextField } from '../ui/TextField';

const TITLE = 'Subtitle and dedication';

/** `subtitle` is the one that the cover shows, which may be the default. */
export function CoverWordsRow({
  subtitle,
}: {
  subtitle: string | null;
}): ReactNode {
  const story = useActiveStory();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow icon={Feather} title={TITLE} onPress={() => setIsOpen(true)} />
      <Sheet title={TITLE} isOpen={isOpen} onClose={closeSheet}>
        <StoryTextField
          field="subtitle"
          initialText={subtitle ?? ''}
          label="Subtitle"
          placeholder="For her seventieth birthday"
        />
        <StoryTextField
          field="dedication"
          initialText={story.dedication}
          label="Dedication"
          placeholder="For my grandchildren, who asked."
          multiline
          textAlignVertical="top"
          className="max-h-40 min-h-24"
        />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

type StoryTextFieldProps = ComponentProps<typeof TextField> & {
  field: CoverTextField;
  initialText: string;
};

function StoryTextField({
  field,
  initialText,
  ...props
}: StoryTextFieldProps): ReactNode {
  const { control } = useCoverTextForm(field, initialText);
  const { length } = useWatch({ control, name: 'text' });
  const maxLength = MAX_COVER_TEXT_LENGTHS[field];
  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="text"
        maxLength={maxLength}
        {...props}
      />
      <CharacterCount count={length} maxCount={maxLength} />
    </View>
  );
}
