import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
// Inside a sheet, only this library's list scrolls horizontally on Android.
import { FlatList } from 'react-native-gesture-handler';
import {
  getChosenPhotos,
  togglePhoto,
  type Proposal,
} from '@/domain/photo-import/proposal';
import { CheckMark } from '../ui/CheckMark';
import { Text } from '../ui/Text';
import { CandidateImage } from './CandidateImage';

interface PhotoChooserProps {
  proposal: Proposal;
  photoLimit: number;
  onChange: (proposal: Proposal) => void;
}

export function PhotoChooser({
  proposal,
  photoLimit,
  onChange,
}: PhotoChooserProps): ReactNode {
  const [firstPhoto, secondPhoto] = proposal.photos;
  if (firstPhoto && !secondPhoto)
    return <CandidateImage photo={firstPhoto} isWhole />;

  const chosenPhotos = getChosenPhotos(proposal, photoLimit);
  return (
    <View className="gap-2">
      <Text variant="label" className="px-4">
        {photoLimit === 1
          ? 'Choose one photo'
          : `Choose up to ${photoLimit} photos`}
      </Text>
      <FlatList
        horizontal
        data={proposal.photos}
        extraData={chosenPhotos}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <Pressable
            role="checkbox"
            aria-label={`Photo ${index + 1}`}
            aria-checked={chosenPhotos.includes(item)}
            onPress={() => onChange(togglePhoto(proposal, item.id, photoLimit))}
            className="mr-2 w-[100px] active:opacity-70"
          >
            <CandidateImage photo={item} />
            <View className="absolute right-1.5 top-1.5">
              <CheckMark isChecked={chosenPhotos.includes(item)} />
            </View>
          </Pressable>
        )}
      />
    </View>
  );
}
