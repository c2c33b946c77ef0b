import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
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
  const leadPhoto = chosenPhotos[0] ?? photos[0];
  const details = listDetails(proposal, chosenPhotos.length).filter(
    detail => detail !== title,
  );

  return (
    <Card className="mx-5 mb-2.5 flex-row">
      <Pressable
        role="button"
        aria-label={[`Edit ${title}`, ...details].join(', ')}
        onPress={onEdit}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5 active:opacity-70"
      >
        <View className={mergeClassNames('w-20', isSkipped && 'opacity-40')}>
          {leadPhoto && <CandidateImage photo={leadPhoto} />}
        </View>
        <View className="flex-1">
          <Text
            variant="cardTitle"
            className={mergeClassNames(
              'text-[17px] leading-[23px]',
              isSkipped && 'text-muted-foreground',
            )}
          >
            {title}
          </Text>
          <Text
            variant="secondary"
            className={mergeClassNames(
              !dates && !isSkipped && 'font-sans-semibold text-primary',
            )}
          >
            {details.join('\n')}
          </Text>
          {isOverLimit && (
            <Text variant="label" className="pt-1 text-premium-foreground">
              Needs Premium
            </Text>
          )}
        </View>
      </Pressable>
      <Pressable
        role="checkbox"
        aria-label={`Include ${title}`}
        aria-checked={!isSkipped}
        onPress={() => onChange({ ...proposal, isSkipped: !isSkipped })}
        className="justify-center pl-2 pr-3 active:opacity-60"
      >
        <CheckMark isChecked={!isSkipped} />
      </Pressable>
    </Card>
  );
}

function listDetails(
  { dates, photos, isSkipped, isOccasionInStory }: Proposal,
  chosenCount: number,
): string[] {
  if (isSkipped)
    return [
      isOccasionInStory
        ? 'Skipped: this story has another photo of this occasion'
        : 'Skipped',
    ];
  if (!dates) return ['Tap to give it a year'];
  const photoCountText = formatCount(photos.length, 'photo');
  return [
    formatMomentDate(dates),
    ...(dates.isApproximate ? ['A guess, from the file’s name'] : []),
    chosenCount < photos.length
      ? `${chosenCount} of ${photoCountText}`
      : photoCountText,
  ];
}
