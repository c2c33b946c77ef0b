import Sparkles from 'lucide-react-native/icons/sparkles';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDecade } from '@/domain/dates';
import { useStartMoment } from '@/hooks/moments/use-start-moment';
import { useIsMeaningAvailable } from '@/hooks/search/use-search';
import { useSearchSuggestions } from '@/hooks/search/use-search-suggestions';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { CategoryDot } from '../ui/CategoryDot';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { MeaningUnavailableCallout } from './MeaningUnavailableCallout';

interface SearchSuggestionsProps {
  onSelect: (query: string) => void;
}

export function SearchSuggestions({
  onSelect,
}: SearchSuggestionsProps): ReactNode {
  const suggestions = useSearchSuggestions();
  const isMeaningAvailable = useIsMeaningAvailable();
  if (!suggestions) return <Skeleton className="h-48" />;

  const { personNames, placeNames, decades, categories } = suggestions;
  if (decades.length === 0) return <EmptyStory />;

  const renderChip = (label: string, leading?: ReactNode): ReactNode => (
    <Chip
      key={label}
      label={label}
      leading={leading}
      onPress={() => onSelect(label)}
    />
  );
  return (
    <>
      {isMeaningAvailable ? (
        <Callout
          icon={Sparkles}
          title="You don’t need the exact words"
          message="Type “seaside” and you’ll find that day on the beach, too."
        />
      ) : (
        <MeaningUnavailableCallout />
      )}
      <ChipGroup
        title="People"
        chips={personNames.map(name => renderChip(name))}
      />
      <ChipGroup
        title="Places"
        chips={placeNames.map(name => renderChip(name))}
      />
      <ChipGroup
        title="Decades"
        chips={decades.map(decade => renderChip(formatDecade(decade)))}
      />
      <ChipGroup
        title="Categories"
        chips={categories.map(({ name, color }) =>
          renderChip(name, <CategoryDot color={color} />),
        )}
      />
    </>
  );
}

function ChipGroup({
  title,
  chips,
}: {
  title: string;
  chips: ReactNode[];
}): ReactNode {
  if (chips.length === 0) return null;
  return (
    <View className="gap-1">
      <Text role="heading" variant="label" className="px-1">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">{chips}</View>
    </View>
  );
}

function EmptyStory(): ReactNode {
  const startMoment = useStartMoment();
  return (
    <EmptyState
      icon={Search}
      title="Nothing to find yet"
      message="Every moment you add can be found here."
    >
      <Button label="Add a moment" onPress={startMoment} />
    </EmptyState>
  );
}
