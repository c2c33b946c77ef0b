import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FamilyNode } from '@/domain/family/graph';
import { describeRelatives } from '@/domain/family/matching/describe-relatives';
import {
  formatLifeEvents,
  formatOtherNames,
} from '@/domain/family/person-text';
import type { DevicePhoto } from '@/domain/photo';
import { joinDetails } from '@/domain/text';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { PersonAvatar } from './PersonAvatar';

interface PersonComparisonCardProps {
  /** Where the person comes from, such as "In your tree". */
  label: string;
  node: FamilyNode;
  /** Such as "Your aunt". */
  kinship?: string;
  portrait?: DevicePhoto;
}

/** One of the two people of "Is this the same person?". */
export function PersonComparisonCard({
  label,
  node,
  kinship,
  portrait,
}: PersonComparisonCardProps): ReactNode {
  const { person } = node;
  // A short window then has space for both cards.
  const isCompact = useIsShortWindow();
  const lines = [
    joinDetails([kinship, formatOtherNames(person)]),
    formatLifeEvents(person.death ? { ...person, birthPlace: null } : person),
    ...describeRelatives(node).slice(0, isCompact ? 1 : undefined),
  ].filter(Boolean);
  return (
    <Card className={isCompact ? 'gap-1 p-3' : 'gap-3 p-4'}>
      <Text role="heading" variant="label">
        {label}
      </Text>
      <View className="flex-row items-start gap-3">
        <PersonAvatar
          person={person}
          portrait={portrait}
          size={isCompact ? 40 : 56}
        />
        <View className="flex-1">
          <Text variant="cardTitle">{person.name}</Text>
          {lines.map(line => (
            <Text key={line} variant="secondary">
              {line}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
