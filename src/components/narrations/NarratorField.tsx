import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { getShortName } from '@/domain/family/person-text';
import type { NarrationForm } from '@/domain/narration-form';
import { usePeople, useSelf } from '@/hooks/family/use-people';
import { useMoment } from '@/hooks/moments/use-moment';
import { Chip } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';

const MAX_SUGGESTION_COUNT = 5;

interface NarratorFieldProps {
  control: Control<NarrationForm>;
  momentId: string;
}

/** Takes any name, and suggests the storyteller and the people who were there. */
export function NarratorField({
  control,
  momentId,
}: NarratorFieldProps): ReactNode {
  const { field } = useController({ control, name: 'narratorName' });
  const self = useSelf();
  const storytellerName = self ? getShortName(self) : 'Me';
  const people = usePeople(useMoment(momentId)?.personIds ?? []) ?? [];
  const names = uniq(
    people
      .filter(({ person }) => !person.isSelf)
      .map(({ person }) => getShortName(person)),
  ).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="narratorName"
        label="Told by"
        placeholder={`${storytellerName}, or someone else`}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {names.length > 0 && (
        <View
          role="radiogroup"
          aria-label="People who were there"
          className="flex-row flex-wrap gap-x-2"
        >
          {['', ...names].map(name => (
            <Chip
              key={name}
              label={name || storytellerName}
              isSelected={field.value === name}
              onPress={() => field.onChange(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
