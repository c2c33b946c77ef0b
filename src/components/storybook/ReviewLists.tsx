import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatNumber } from '@/domain/text';
import type { TextSource } from '@/lib/storybook/find-omissions';
import type { SoftPhoto } from '@/lib/storybook/review-storybook';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { BookThumbnail } from './BookThumbnail';

const MAX_ROW_COUNT = 30;
const MAX_CLUSTER_COUNT = 12;
const SOURCE_LABELS = {
  moment: 'In this moment',
  person: 'In the family tree',
  story: 'On the cover or in the dedication',
};

export function UnprintableList({
  sources,
}: {
  sources: TextSource[];
}): ReactNode {
  if (sources.length === 0) return null;
  return (
    <ListGroup
      title="Characters that won’t print"
      footer={`${describeHiddenRows(sources)}The book leaves them out. Tap one to reword it.`}
    >
      {sources.slice(0, MAX_ROW_COUNT).map(source => (
        <SourceRow key={source.id} source={source} />
      ))}
    </ListGroup>
  );
}

function SourceRow({ source }: { source: TextSource }): ReactNode {
  const navigation = useNavigation();
  const { kind, id, name, clusters } = source;
  const ellipsis = clusters.length > MAX_CLUSTER_COUNT ? ' …' : '';
  const openers = {
    moment: () => navigation.navigate('MomentDetail', { momentId: id }),
    person: () => navigation.navigate('Person', { personId: id }),
    story: undefined,
  };
  return (
    <ListRow
      title={name}
      subtitle={`${SOURCE_LABELS[kind]}: ${clusters.slice(0, MAX_CLUSTER_COUNT).join(' ')}${ellipsis}`}
      onPress={openers[kind]}
    />
  );
}

export function SoftPhotoList({
  softPhotos,
}: {
  softPhotos: SoftPhoto[];
}): ReactNode {
  const navigation = useNavigation();
  if (softPhotos.length === 0) return null;
  return (
    <ListGroup
      title="Photos that may look soft"
      footer={`${describeHiddenRows(softPhotos)}These photos are small, so the book prints them small. If you have a larger copy, tap the moment and swap it in.`}
    >
      {softPhotos
        .slice(0, MAX_ROW_COUNT)
        .map(({ photo, momentId, momentTitle }) => (
          <ListRow
            key={photo.id}
            title={momentTitle}
            leading={<BookThumbnail photo={photo} />}
            onPress={() => navigation.navigate('MomentDetail', { momentId })}
          />
        ))}
    </ListGroup>
  );
}

function describeHiddenRows({ length }: unknown[]): string {
  return length > MAX_ROW_COUNT
    ? `And ${formatNumber(length - MAX_ROW_COUNT)} more. `
    : '';
}
