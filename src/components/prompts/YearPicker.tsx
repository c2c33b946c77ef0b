import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDecade, toCalendarDate } from '@/domain/dates';
import { formatAge } from '@/domain/family/ages';
import { listDecadeChoices } from '@/domain/prompts/answer-date';
import { useSelf, useSubjectName } from '@/hooks/family/use-people';
import { useLifespan } from '@/hooks/prompts/use-interview';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface YearPickerProps {
  year: number;
  onChange: (year: number) => void;
}

/** Sets an approximate year without the keyboard. */
export function YearPicker({ year, onChange }: YearPickerProps): ReactNode {
  const lifespan = useLifespan();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label="A year earlier"
          className="h-14 w-14"
          onPress={() => onChange(year - 1)}
        />
        <YearLabel year={year} />
        <IconButton
          icon={Plus}
          label="A year later"
          className="h-14 w-14"
          isDisabled={year >= lifespan.lastYear}
          onPress={() => onChange(year + 1)}
        />
      </View>
      <View
        role="radiogroup"
        aria-label="Decade"
        className="flex-row flex-wrap justify-center gap-x-2"
      >
        {listDecadeChoices(lifespan).map(choice => (
          <Chip
            key={choice.decade}
            label={formatDecade(choice.decade)}
            isSelected={year - (year % 10) === choice.decade}
            onPress={() => onChange(choice.year)}
          />
        ))}
      </View>
    </View>
  );
}

function YearLabel({ year }: { year: number }): ReactNode {
  const self = useSelf();
  const subjectName = useSubjectName();
  const date = toCalendarDate({ year, month: 1, day: 1 });
  const ageText =
    self &&
    date &&
    formatAge(
      self,
      { date, precision: 'year', isApproximate: true },
      subjectName,
    );
  return (
    <View aria-live="polite" className="flex-1">
      <Text
        variant="heading"
        maxFontSizeMultiplier={1.4}
        className="text-center text-primary"
      >
        {`About ${year}`}
      </Text>
      {ageText ? (
        <Text variant="secondary" className="text-center">
          {ageText}
        </Text>
      ) : null}
    </View>
  );
}
