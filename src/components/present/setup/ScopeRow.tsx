import { isEqual } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDecade } from '@/domain/dates';
import { WHOLE_STORY, type Scope } from '@/domain/present/scope';
import { useCategories } from '@/hooks/categories/use-categories';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useDecades } from '@/hooks/timeline/use-timeline';
import { CategoryDot } from '../../ui/CategoryDot';
import { Chip } from '../../ui/Chip';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { DateRangeForm } from './DateRangeForm';

const WHOLE_STORY_NAME = 'The whole story';
const DATE_RANGE_NAME = 'Between two dates';

interface ScopeRowProps {
  scope: Scope;
  name: string | undefined;
  onChange: (scope: Scope) => void;
}

export function ScopeRow({ scope, name, onChange }: ScopeRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [isEnteringDates, setIsEnteringDates] = useState(false);

  function selectScope(selectedScope: Scope): void {
    onChange(selectedScope);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Layers}
        title="Show"
        value={name ?? WHOLE_STORY_NAME}
        onPress={() => {
          setIsEnteringDates(false);
          setIsOpen(true);
        }}
      />
      <Sheet
        title={isEnteringDates ? DATE_RANGE_NAME : 'What to show'}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {isEnteringDates ? (
          <DateRangeForm
            range={scope.kind === 'dateRange' ? scope : undefined}
            onSubmit={selectScope}
          />
        ) : (
          <ScopeChoices
            scope={scope}
            onSelect={selectScope}
            onEnterDates={() => setIsEnteringDates(true)}
          />
        )}
      </Sheet>
    </>
  );
}

function ScopeChoices({
  scope,
  onSelect,
  onEnterDates,
}: {
  scope: Scope;
  onSelect: (scope: Scope) => void;
  onEnterDates: () => void;
}): ReactNode {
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
          title={WHOLE_STORY_NAME}
          {...getChoiceProps(WHOLE_STORY)}
        />
        <ChoiceRow
          icon={CalendarRange}
          title={DATE_RANGE_NAME}
          isSelected={scope.kind === 'dateRange'}
          onPress={onEnterDates}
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
