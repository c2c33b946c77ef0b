import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { MAX_PHOTOS_PER_MOMENT } from '@/domain/limits';
import {
  getChosenPhotos,
  getProposalTitle,
  type Proposal,
} from '@/domain/photo-import/proposal';
import { formatCount } from '@/domain/text';
import { Card } from '../ui/Card';
import { mergeClassNames } from '../ui/class-names';
import { CheckMark } from '../ui/CheckMark';
import { Text } from '../ui/Text';
import { CandidateImage } from './CandidateImage';

interface ProposalCardProps {
  proposal: Proposal;
  photoLimit: number;
  isOverLimit: boolean;
  onEdit: () => void;
  onChange: (proposal: Proposal) => void;
}

export function ProposalCard({
  proposal,
  photoLimit,
  isOverLimit,
  onEdit,
  onChange,
}: ProposalCardProps): ReactNode {
  const { dates, photos, isSkipped } = proposal;
  const title = getProposalTitle(proposal);
  const chosenPhotos = getChosenPhotos(proposal, photoLimit);
  const photoCount = formatCount(photos.length, 'photo');
  const photoText =
    chosenPhotos.length < photos.length
      ? `${chosenPhotos.length} of ${photoCount}`
      : photoCount;
  const dateText = dates ? formatMomentDate(dates) : 'Tap to give it a year';
  const skippedText = proposal.isOccasionInStory
    ? 'Your story already has a photo of this'
    : 'Skipped';

  return (
    <Card className="mx-5 mb-3">
      <Pressable
        role="button"
        aria-label={`Edit ${title}, ${dateText}`}
        onPress={onEdit}
        className="gap-3 p-4 active:opacity-70"
      >
        <View className="gap-0.5 pr-10">
          <Text
            variant="cardTitle"
            className={mergeClassNames(isSkipped && 'text-muted-foreground')}
          >
            {title}
          </Text>
          <Text
            variant="secondary"
            className={mergeClassNames(
              !dates && !isSkipped && 'font-sans-semibold text-primary',
            )}
          >
            {isSkipped ? skippedText : `${dateText} · ${photoText}`}
          </Text>
          {isOverLimit && (
            <Text variant="label" className="pt-1 text-premium-foreground">
              Needs Premium
            </Text>
          )}
        </View>
        {!isSkipped && chosenPhotos.length > 0 && (
          <View className="flex-row gap-2">
            {range(MAX_PHOTOS_PER_MOMENT).map(index => (
              <View key={index} className="flex-1">
                {chosenPhotos[index] && (
                  <CandidateImage photo={chosenPhotos[index]} />
                )}
              </View>
            ))}
          </View>
        )}
      </Pressable>
      <Pressable
        role="checkbox"
        aria-label={`Include ${title}`}
        aria-checked={!isSkipped}
        onPress={() => onChange({ ...proposal, isSkipped: !isSkipped })}
        className="absolute right-0 top-0 p-4 active:opacity-60"
      >
        <CheckMark isChecked={!isSkipped} />
      </Pressable>
    </Card>
  );
}
