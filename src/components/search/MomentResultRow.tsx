import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { isPrivate } from '@/domain/moment';
import { getPlaceLabel } from '@/domain/place';
import { createSnippet, matchesAnyPhrase } from '@/domain/search/highlights';
import { sliceFromPassage } from '@/domain/search/passages';
import type { Phrase } from '@/domain/search/phrases';
import { joinDetails } from '@/domain/text';
import type { MomentResult } from '@/lib/search/search-results';
import { MomentThumbnail } from '../photos/MomentThumbnail';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Highlights } from './Highlights';

interface MomentResultRowProps {
  moment: MomentResult;
  phrases: Phrase[];
  passageIndex?: number;
}

export function MomentResultRow({
  moment,
  phrases,
  passageIndex = 0,
}: MomentResultRowProps): ReactNode {
  const navigation = useNavigation();
  const details = formatDetails(moment, phrases);
  const snippet = createSnippet(
    sliceFromPassage(moment.text, passageIndex),
    phrases,
  );
  const spokenParts = [moment.title, details, isPrivate(moment) && 'Private'];
  return (
    <Pressable
      testID="moment-result"
      role="button"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityHint={snippet}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('MomentDetail', { momentId: moment.id });
      }}
      className="flex-row gap-3.5 pl-3.5 active:bg-secondary"
    >
      <View className="py-3">
        <MomentThumbnail moment={moment} className="h-16 w-16 rounded-field" />
      </View>
      <View className="flex-1 gap-0.5 border-t border-border py-3 pr-3.5">
        <View className="flex-row items-center gap-2">
          <Text
            variant="cardTitle"
            numberOfLines={3}
            className="flex-1 text-[17px] leading-[23px]"
          >
            <Highlights text={moment.title} phrases={phrases} />
          </Text>
          {isPrivate(moment) && (
            <Icon icon={Lock} size={15} color="mutedForeground" />
          )}
        </View>
        <Text variant="secondary" className="text-[13px] leading-[18px]">
          <Highlights text={details} phrases={phrases} />
        </Text>
        {snippet !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            <Highlights text={snippet} phrases={phrases} />
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** The date and the place, and whatever else explains why the moment matched. */
function formatDetails(moment: MomentResult, phrases: Phrase[]): string {
  const { place, category, people } = moment;
  const isMatch = (text = ''): boolean => matchesAnyPhrase(text, phrases);
  return joinDetails([
    formatMomentDate(moment),
    getPlaceLabel(place),
    isMatch(category?.name) ? category?.name : null,
    ...people
      .filter(({ allNames }) => isMatch(allNames))
      .map(({ name }) => name),
  ]);
}
