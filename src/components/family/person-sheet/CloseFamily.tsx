import { uniqBy, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { listImmediateTerms } from '@/domain/family/close-kinship';
import { getShortName } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { Text } from '../../ui/Text';
import { PersonAvatar } from '../PersonAvatar';
import { HorizontalScrollView } from './HorizontalScrollView';

interface CloseFamilyProps {
  family: FamilyDetails;
  person: Person;
  /** Where `onSelect` leads. */
  destination: 'tree' | 'page';
  onSelect: (personId: string) => void;
}

/** A person's parents, partners, siblings and children, whom a large tree draws far apart. */
export function CloseFamily({
  family,
  person: subject,
  destination,
  onSelect,
}: CloseFamilyProps): ReactNode {
  const relatives = uniqBy(
    listImmediateTerms(family.graph.nodesById.get(subject.id)),
    ([node]) => node,
  ).filter(([{ person }]) => !person.isPlaceholder);
  if (relatives.length === 0) return null;
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="label">
        {subject.isSelf || subject.isPlaceholder || destination === 'page'
          ? 'Immediate family'
          : `${getShortName(subject)}’s immediate family`}
      </Text>
      <HorizontalScrollView>
        {relatives.map(([{ person }, term]) => (
          <Pressable
            key={person.id}
            role="button"
            aria-label={
              destination === 'tree'
                ? `Show ${person.name}, ${term}, in the tree`
                : `About ${person.name}, ${term}`
            }
            onPress={() => onSelect(person.id)}
            className="flex-row items-center gap-2 rounded-full border border-border bg-card py-1 pl-1.5 pr-4 active:bg-secondary"
          >
            <PersonAvatar
              person={person}
              portrait={family.portraits[person.id]}
              size={36}
            />
            <View>
              <Text
                maxFontSizeMultiplier={1.4}
                className="font-serif-semibold text-[15px] leading-[20px]"
              >
                {getShortName(person)}
              </Text>
              <Text
                variant="secondary"
                maxFontSizeMultiplier={1.4}
                className="text-[13px] leading-[18px]"
              >
                {upperFirst(term)}
              </Text>
            </View>
          </Pressable>
        ))}
      </HorizontalScrollView>
    </View>
  );
}
