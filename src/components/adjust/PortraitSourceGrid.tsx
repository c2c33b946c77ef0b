import { FlashList } from '@shopify/flash-list';
import { chunk, partition } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PortraitSource } from '@/db/repositories/portrait-sources';
import { useConfirmPortraitSource } from '@/hooks/photos/use-crop-portrait';
import { usePortraitSources } from '@/hooks/photos/use-portrait-sources';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { OverlayLabel } from '../photos/OverlayLabel';
import { PhotoImage } from '../photos/PhotoImage';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const COLUMN_COUNT = 3;

/** A heading, or a row of photos. */
type GridRow = string | PortraitSource[];

interface PortraitSourceGridProps {
  personId: string;
  onChoose: (source: PortraitSource) => void;
}

export function PortraitSourceGrid({
  personId,
  onChoose,
}: PortraitSourceGridProps): ReactNode {
  const sources = usePortraitSources(personId);
  const paddingBottom = useBottomClearance();
  const chooseSource = useConfirmPortraitSource(onChoose);

  if (!sources) return <Skeleton className="m-5 h-32" />;
  if (sources.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon={Images}
          title="No photos yet"
          message="Add a photo to a moment, and you can cut a portrait from it here."
        />
      </ScreenBody>
    );
  }
  return (
    <FlashList
      data={listRows(sources)}
      getItemType={row => typeof row}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text role="heading" variant="label" className="px-1 pb-1 pt-4">
            {row}
          </Text>
        ) : (
          <View className="flex-row">
            {row.map((source, column) => (
              <SourceTile key={column} source={source} onPress={chooseSource} />
            ))}
          </View>
        )
      }
    />
  );
}

function listRows(sources: PortraitSource[]): GridRow[] {
  const [tagged, others] = partition(sources, source => source.isTagged);
  if (tagged.length === 0) return chunk(others, COLUMN_COUNT);
  return [
    'Moments they are in',
    ...chunk(tagged, COLUMN_COUNT),
    ...(others.length > 0 ? ['Other moments'] : []),
    ...chunk(others, COLUMN_COUNT),
  ];
}

function SourceTile({
  source,
  onPress,
}: {
  source: PortraitSource;
  onPress: (source: PortraitSource) => void;
}): ReactNode {
  const { momentTitle, order, isPrivate } = source;
  return (
    <Pressable
      role="button"
      aria-label={`${momentTitle}, photo ${order + 1}${isPrivate ? ', Private' : ''}`}
      onPress={() => onPress(source)}
      className="w-1/3 p-1 active:opacity-70"
    >
      <PhotoImage
        photo={source}
        size="thumbnail"
        isCompact
        className="aspect-square w-full rounded-field"
      />
      {isPrivate && (
        <View className="absolute right-2.5 top-2.5">
          <OverlayLabel icon={Lock} />
        </View>
      )}
    </Pressable>
  );
}
