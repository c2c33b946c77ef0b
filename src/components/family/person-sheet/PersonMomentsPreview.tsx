import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getStartPartialDate, formatMomentDate } from '@/domain/dates';
import { formatAge } from '@/domain/family/ages';
import { getShortName } from '@/domain/family/person-text';
import type { MomentDetails } from '@/domain/moment';
import type { Person } from '@/domain/person';
import { formatCount } from '@/domain/text';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { usePersonMoments } from '@/hooks/family/use-person-moments';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { MomentThumbnail } from '../../photos/MomentThumbnail';
import { Button } from '../../ui/Button';
import { mergeClassNames } from '../../ui/class-names';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { HorizontalScrollView } from './HorizontalScrollView';

interface PersonMomentsPreviewProps {
  family: FamilyDetails;
  person: Person;
  onOpenMoment: (momentId: string) => void;
  onSeeAll: () => void;
}

export function PersonMomentsPreview({
  family,
  person,
  onOpenMoment,
  onSeeAll,
}: PersonMomentsPreviewProps): ReactNode {
  const result = usePersonMoments(person);
  const isSelf = person.id === family.graph.self?.person.id;
  const ownName = isSelf ? family.subjectName : getShortName(person);
  const name = ownName ?? 'you';
  if (!result) return <Skeleton className="h-10" />;
  if (result.momentCount === 0) {
    return isSelf ? null : (
      <Text variant="secondary" className="text-center">
        No moments with {name} yet. Choose them under “Who was there” when you
        write one.
      </Text>
    );
  }
  return (
    <View className="-mt-1">
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="label" className="shrink py-2">
          {`${formatCount(result.momentCount, 'moment')} with ${name}`}
        </Text>
        <Button
          label="See all"
          variant="text"
          size="compact"
          className="-mr-4"
          onPress={onSeeAll}
        />
      </View>
      <HorizontalScrollView>
        {result.moments.map(moment => (
          <MomentTile
            key={moment.id}
            moment={moment}
            ageText={formatAge(person, getStartPartialDate(moment), ownName)}
            onPress={() => onOpenMoment(moment.id)}
          />
        ))}
      </HorizontalScrollView>
    </View>
  );
}

function MomentTile({
  moment,
  ageText,
  onPress,
}: {
  moment: MomentDetails;
  ageText: string | null;
  onPress: () => void;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  const date = formatMomentDate({
    ...moment,
    endDate: null,
    precision: 'year',
  });
  return (
    <Pressable
      role="button"
      aria-label={compact([moment.title, date, ageText]).join(', ')}
      onPress={() => onPress()}
      className={mergeClassNames(
        'active:opacity-70',
        hasLargeText ? 'w-40' : 'w-32',
      )}
    >
      <MomentThumbnail moment={moment} className="h-24 rounded-field" />
      <Text
        variant="cardTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="mt-2 text-[15px] leading-[20px]"
      >
        {moment.title}
      </Text>
      <Text
        variant="secondary"
        maxFontSizeMultiplier={1.4}
        className="text-[13px] leading-[18px]"
      >
        {ageText ?? date}
      </Text>
    </Pressable>
  );
}
