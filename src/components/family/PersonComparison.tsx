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
  const lines = [
    joinDetails([kinship, formatOtherNames(person)]),
    formatLifeEvents(person),
    ...describeRelatives(node),
  ].filter(Boolean);
  return (
    <Card className="gap-3 p-4">
      <Text role="heading" variant="label">
        {label}
      </Text>
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={person} portrait={portrait} size={56} />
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
