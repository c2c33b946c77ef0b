import { isEqual } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ListChecks from 'lucide-react-native/icons/list-checks';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDecade } from '@/domain/dates';
import {
  WHOLE_STORY,
  type RunScope,
  type Scope,
} from '@/domain/moment-selection/scope';
import { useCategories } from '@/hooks/categories/use-categories';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useDecades } from '@/hooks/timeline/use-timeline';
import { CategoryDot } from '../ui/CategoryDot';
import { Chip } from '../ui/Chip';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

interface ScopeChoicesProps {
  scope: RunScope;
  onSelect: (scope: Scope) => void;
  onEnterDates: () => void;
  onChoosePerson: () => void;
  onChooseMoments: () => void;
}

export function ScopeChoices({
  scope,
  onSelect,
  onEnterDates,
  onChoosePerson,
  onChooseMoments,
}: ScopeChoicesProps): ReactNode {
  const { id: storyId } = useActiveStory();
  const categories = useCategories() ?? [];
  const decades = useDecades({ storyId }) ?? [];
  const getChoiceProps = (
    choice: Scope,
  ): { isSelected: boolean; onPress: () => void } => ({
    isSelected: isEqual(choice, scope),
    onPress: () => onSelect(choice),
  });

  return (
    <>
      <ListGroup>
        <ChoiceRow
          icon={BookOpen}
          title="The whole story"
          {...getChoiceProps(WHOLE_STORY)}
        />
        <ChoiceRow
          icon={CalendarRange}
          title="Between two dates"
          isSelected={scope.kind === 'dateRange'}
          onPress={onEnterDates}
        />
        <ChoiceRow
          icon={User}
          title="With one person"
          isSelected={scope.kind === 'person'}
          onPress={onChoosePerson}
        />
        <ChoiceRow
          icon={ListChecks}
          title="Choose moments one by one"
          isSelected={'momentIds' in scope}
          onPress={onChooseMoments}
        />
      </ListGroup>
      <ChipGroup title="A category">
        {categories.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            leading={<CategoryDot color={color} />}
            {...getChoiceProps({ kind: 'category', categoryId: id })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="A decade">
        {decades.map(({ decade }) => (
          <Chip
            key={decade}
            label={formatDecade(decade)}
            {...getChoiceProps({ kind: 'decade', decade })}
          />
        ))}
      </ChipGroup>
    </>
  );
}

function ChipGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode[];
}): ReactNode {
  if (children.length === 0) return null;
  return (
    <View className="gap-1">
      <Text role="heading" variant="label" className="px-1">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
