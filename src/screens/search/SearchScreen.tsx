import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { MAX_QUERY_LENGTH } from '@/domain/search/query';
import { useSubjectPossessive } from '@/hooks/family/use-people';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const possessive = useSubjectPossessive();
  // Deferring lets a keystroke draw before the results do.
  const query = useDeferredValue(text.trim());
  return (
    <Screen>
      <ResultScrollView query={query}>
        <TabHeader title="Search" />
        <View className="px-5 pb-3 pt-1">
          <SearchField
            label={`Search ${possessive} story`}
            value={text}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setText}
          />
        </View>
        <View className="grow gap-5 px-5 pt-2">
          {query === '' ? (
            <SearchSuggestions onSelect={setText} />
          ) : (
            <SearchResults input={query} onChangeInput={setText} />
          )}
        </View>
      </ResultScrollView>
    </Screen>
  );
}

/** Returns to the top when `query` changes. Dragging it dismisses the keyboard. */
function ResultScrollView({
  query,
  children,
}: {
  query: string;
  children: ReactNode;
}): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const paddingBottom = useBottomClearance();
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
