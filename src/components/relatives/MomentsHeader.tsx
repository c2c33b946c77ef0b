import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  resetMomentChoices,
  setAllMomentChoices,
} from '@/domain/relatives/choices';
import {
  describeArrivals,
  formatAttachmentCounts,
} from '@/domain/relatives/receive-text';
import { formatCount } from '@/domain/text';
import type { ReceiveReview } from '@/hooks/relatives/use-receive-review';
import type { ReceivedFile } from '@/lib/relatives/read-received-file';
import { Callout } from '../ui/Callout';
import { Chip } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

/** With fewer moments, choosing for each is as quick. */
const MIN_BULK_COUNT = 8;

export function MomentsHeader({
  file,
  review: { plan, choices, setChoices },
  query,
  onChangeQuery,
}: {
  file: ReceivedFile;
  review: ReceiveReview;
  query: string;
  onChangeQuery: (query: string) => void;
}): ReactNode {
  const items = plan.moments;
  const arrivals = items.map(({ arrival }) => arrival);
  const openArrivals = arrivals.filter(({ status }) => status !== 'present');
  const suggestedCount = items.filter(
    ({ kind, arrival }) =>
      kind === 'merge' &&
      arrival.status === 'new' &&
      !choices.moments.has(arrival.moment.id),
  ).length;
  const privateCount = openArrivals.filter(
    ({ moment }) => moment.isPrivate,
  ).length;
  const absentText = formatAttachmentCounts(
    file.absentPhotoCount,
    file.absentRecordingCount,
  );

  return (
    <View className="gap-3 px-5 pb-3 pt-2">
      <Text className="text-muted-foreground">
        {describeArrivals(arrivals)}
      </Text>
      {suggestedCount > 0 && (
        <Callout
          icon={Merge}
          title={`${formatCount(suggestedCount, 'looks like a moment', 'look like moments')} you already have`}
          message="Please check each one marked “Combine”."
        />
      )}
      {privateCount > 0 && (
        <Callout
          icon={Lock}
          message={`${formatCount(privateCount, 'moment is', 'moments are')} Private, and will stay Private here.`}
        />
      )}
      {absentText !== '' && (
        <Callout
          isWarning
          icon={ImageOff}
          title={`${absentText} didn’t come with the file`}
          message="You can add the rest now, and anything missing from a later file."
        />
      )}
      {openArrivals.length >= MIN_BULK_COUNT && (
        <SearchField
          label="Search by title or year"
          value={query}
          onChangeText={onChangeQuery}
        />
      )}
      {openArrivals.length >= MIN_BULK_COUNT && query === '' && (
        <View className="flex-row flex-wrap gap-x-2">
          <Chip
            label="All as new"
            onPress={() =>
              setChoices(setAllMomentChoices(choices, openArrivals, 'add'))
            }
          />
          <Chip
            label="Skip all"
            onPress={() =>
              setChoices(setAllMomentChoices(choices, openArrivals, 'skip'))
            }
          />
          <Chip
            label="As suggested"
            onPress={() => setChoices(resetMomentChoices(choices))}
          />
        </View>
      )}
    </View>
  );
}
