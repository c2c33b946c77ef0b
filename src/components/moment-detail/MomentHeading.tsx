import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Category } from '@/domain/category';
import { formatMomentDate } from '@/domain/dates';
import { isPrivate, type MomentDetails } from '@/domain/moment';
import { joinDetails } from '@/domain/text';
import { useAgeText } from '@/hooks/family/use-ages';
import { useCategoryColor } from '@/hooks/use-theme';
import { CategoryDot } from '../ui/CategoryDot';
import { mergeClassNames } from '../ui/class-names';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A longer title is set smaller, so that it does not fill the page. */
const MAX_SHORT_TITLE_LENGTH = 44;

export function MomentHeading({
  moment,
}: {
  moment: MomentDetails;
}): ReactNode {
  const ageText = useAgeText(moment);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-4">
        {moment.category && <CategoryLabel category={moment.category} />}
        {isPrivate(moment) && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Lock} size={13} color="mutedForeground" />
            <Text variant="label">Private</Text>
          </View>
        )}
      </View>
      <Text
        role="heading"
        variant="screenTitle"
        selectable
        maxFontSizeMultiplier={1.4}
        className={mergeClassNames(
          moment.title.length > MAX_SHORT_TITLE_LENGTH &&
            'text-[24px] leading-[31px]',
        )}
      >
        {moment.title}
      </Text>
      <Text variant="secondary" className="text-[15px] leading-[21px]">
        {joinDetails([formatMomentDate(moment), ageText])}
      </Text>
    </View>
  );
}

function CategoryLabel({ category }: { category: Category }): ReactNode {
  const color = useCategoryColor(category.color);
  return (
    <View className="shrink flex-row items-center gap-2">
      <CategoryDot color={category.color} />
      <Text variant="label" className="shrink" style={{ color }}>
        {category.name}
      </Text>
    </View>
  );
}
