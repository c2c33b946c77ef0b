import Images from 'lucide-react-native/icons/images';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import type {
  MomentChoice,
  PlannedMoment,
} from '@/domain/relatives/plan-moments';
import {
  describeArrival,
  describeExtraPhotos,
} from '@/domain/relatives/receive-text';
import { joinDetails } from '@/domain/text';
import type { ReceivedFile } from '@/lib/relatives/read-received-file';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { ArrivalThumbnail } from './ArrivalThumbnail';
import { ArrivalWords } from './ArrivalWords';

const OPTIONS = [
  { value: 'add', label: 'Add as new' },
  { value: 'merge', label: 'Combine' },
  { value: 'skip', label: 'Skip' },
] as const;

interface ArrivalCardProps {
  file: ReceivedFile;
  item: PlannedMoment;
  senderName: string;
  photoLimit: number;
  onChoose: (choice: MomentChoice) => void;
  onPickTarget: () => void;
  onIncludeExtraPhotos: (isIncluded: boolean) => void;
}

export function ArrivalCard(props: ArrivalCardProps): ReactNode {
  const { file, item, onChoose, onPickTarget } = props;
  const { arrival, kind, mergeTarget } = item;
  const { moment, status, suggestion } = arrival;
  const photo = arrival.newPhotos[0] ?? moment.photos[0];

  function chooseKind(chosenKind: MomentChoice['kind']): void {
    if (chosenKind === kind) return;
    if (chosenKind !== 'merge') onChoose({ kind: chosenKind });
    else if (!suggestion) onPickTarget();
    else onChoose({ kind: 'merge', momentId: suggestion.moment.id });
  }

  return (
    <View className="px-5 pb-3">
      <Card testID="arrival-card">
        <View className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <View className="flex-1 gap-0.5">
              <Text variant="label">
                {joinDetails([
                  formatMomentDate(moment),
                  moment.isPrivate ? 'Private' : null,
                ])}
              </Text>
              <Text role="heading" variant="cardTitle" numberOfLines={3}>
                {moment.title}
              </Text>
            </View>
            {photo && <ArrivalThumbnail file={file} photo={photo} />}
          </View>
          <Text variant="secondary" className="-my-1">
            {describeArrival(arrival, props.senderName)}
          </Text>
          <ArrivalWords arrival={arrival} />
          {status !== 'present' && (
            <SegmentedControl
              label={moment.title}
              options={OPTIONS}
              value={kind}
              onChange={chooseKind}
            />
          )}
        </View>
        {mergeTarget && (
          <ListRow
            icon={Merge}
            title={`Add to “${mergeTarget.title}”`}
            subtitle={`${formatMomentDate(mergeTarget)} · Your words stay`}
            onPress={onPickTarget}
          />
        )}
        {kind === 'add' && status === 'new' && suggestion && (
          <ListRow
            icon={Merge}
            tone="action"
            title={`The same as “${suggestion.moment.title}”?`}
            subtitle={`${formatMomentDate(suggestion.moment)} · Tap to combine them`}
            onPress={() => chooseKind('merge')}
          />
        )}
        {item.extraPhotoGroups.length > 0 && (
          <SwitchRow
            icon={Images}
            {...describeExtraPhotos(item, props.photoLimit)}
            isOn={item.includesExtraPhotos}
            onChange={props.onIncludeExtraPhotos}
          />
        )}
      </Card>
    </View>
  );
}
