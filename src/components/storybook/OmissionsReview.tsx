import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber } from '@/domain/text';
import type { Omissions, TextSource } from '@/lib/storybook/find-omissions';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 30;
const MAX_CLUSTER_COUNT = 12;
const SOURCE_LABELS = {
  moment: 'In this moment',
  person: 'In the family tree',
  story: 'On the cover',
};

interface OmissionsReviewProps {
  omissions: Omissions;
  onAccept: () => void;
  onDecline: () => void;
}

export function OmissionsReview({
  omissions: { unprintableSources, missingPhotoCount },
  onAccept,
  onDecline,
}: OmissionsReviewProps): ReactNode {
  const hiddenCount = unprintableSources.length - MAX_ROW_COUNT;
  return (
    <>
      <ScreenBody>
        <View className="gap-2">
          <Text role="heading" variant="heading">
            A few things can’t be printed
          </Text>
          <Text className="text-muted-foreground">
            The book would leave them out. The story itself stays just as it is.
          </Text>
        </View>
        {missingPhotoCount > 0 && (
          <Callout
            icon={ImageOff}
            title={`${formatCount(missingPhotoCount, 'photo isn’t', 'photos aren’t')} on this phone`}
            message="If your cloud is still fetching photos, try again when it has finished."
          />
        )}
        {unprintableSources.length > 0 && (
          <ListGroup
            title="Characters that won’t print"
            footer={
              hiddenCount > 0
                ? `And ${formatNumber(hiddenCount)} more.`
                : undefined
            }
          >
            {unprintableSources.slice(0, MAX_ROW_COUNT).map(source => (
              <SourceRow key={source.id} source={source} />
            ))}
          </ListGroup>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label="Make it without them" onPress={onAccept} />
        <Button label="Not now" variant="text" onPress={onDecline} />
      </ScreenFooter>
    </>
  );
}

function SourceRow({ source }: { source: TextSource }): ReactNode {
  const navigation = useNavigation();
  const { kind, id, name, clusters } = source;
  const ellipsis = clusters.length > MAX_CLUSTER_COUNT ? ' …' : '';
  const openMoment = (): void =>
    navigation.navigate('MomentDetail', { momentId: id });
  return (
    <ListRow
      title={name}
      subtitle={`${SOURCE_LABELS[kind]}: ${clusters.slice(0, MAX_CLUSTER_COUNT).join(' ')}${ellipsis}`}
      onPress={kind === 'moment' ? openMoment : undefined}
    />
  );
}
