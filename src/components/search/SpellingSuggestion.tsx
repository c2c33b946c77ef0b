import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import {
  useSpellingSuggestion,
  type KeywordResult,
} from '@/hooks/search/use-search';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface SpellingSuggestionProps {
  keywords: KeywordResult;
  hasRelatedMoments: boolean;
  onSelect: (input: string) => void;
}

export function SpellingSuggestion({
  keywords,
  hasRelatedMoments,
  onSelect,
}: SpellingSuggestionProps): ReactNode {
  const suggestion = useSpellingSuggestion(keywords, hasRelatedMoments);
  if (suggestion === null) return null;
  return (
    <ListGroup>
      <ListRow
        icon={Search}
        title={`Did you mean “${suggestion}”?`}
        onPress={() => onSelect(suggestion)}
      />
    </ListGroup>
  );
}
