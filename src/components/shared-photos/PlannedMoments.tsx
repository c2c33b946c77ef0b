import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { getShareTitle } from '@/domain/share-queue';
import { formatCount } from '@/domain/text';
import type { PlannedMoment } from '@/lib/shared-photos/plan-share';
import type { ReceivedFile } from '@/lib/shared-photos/receive-photos';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SharedPhotoGrid } from './SharedPhotoGrid';

interface PlannedMomentsProps {
  moments: PlannedMoment<ReceivedFile>[];
  /** As typed so far. */
  title: string;
}

/** The moments that Save will add. */
export function PlannedMoments({
  moments,
  title,
}: PlannedMomentsProps): ReactNode {
  const [firstMoment] = moments;
  if (firstMoment && moments.length === 1) {
    return (
      <View>
        <MomentPreview moment={firstMoment} title={title} />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="px-4">
        {`These become ${formatCount(moments.length, 'moment')}`}
      </Text>
      <FlatList
        horizontal
        data={moments}
        extraData={title}
        showsHorizontalScrollIndicator={false}
        // The cards are not focusable, so a keyboard scrolls the list itself.
        tabIndex={0}
        className="-mx-5"
        contentContainerClassName="gap-3 px-5 pb-1"
        renderItem={({ item }) => (
          <View className="w-[232px]">
            <MomentPreview moment={item} title={title} />
          </View>
        )}
      />
    </View>
  );
}

function MomentPreview({
  moment: { files, dates, place },
  title,
}: {
  moment: PlannedMoment<ReceivedFile>;
  title: string;
}): ReactNode {
  const shownTitle = getShareTitle(title, dates);
  const details = [formatMomentDate(dates), place?.label].filter(
    detail => detail && detail !== shownTitle,
  );
  return (
    <Card className="grow">
      <SharedPhotoGrid paths={files.map(file => file.thumbnailPath)} />
      <View className="gap-0.5 px-4 py-3">
        <Text variant="cardTitle" numberOfLines={2}>
          {shownTitle}
        </Text>
        {details.length > 0 && (
          <Text variant="secondary">{details.join('\n')}</Text>
        )}
      </View>
    </Card>
  );
}
