import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CloseFamily } from '@/components/family/person-sheet/CloseFamily';
import { PersonMomentsPreview } from '@/components/family/person-sheet/PersonMomentsPreview';
import { PersonNotFound } from '@/components/family/PersonNotFound';
import { LifeDates } from '@/components/family/portrait/LifeDates';
import { MentionsRow } from '@/components/family/portrait/MentionsRow';
import { PortraitHeading } from '@/components/family/portrait/PortraitHeading';
import { EarlierVersionsRow } from '@/components/sync/EarlierVersionsRow';
import { ReplacedWordingCallout } from '@/components/sync/ReplacedWordingCallout';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/domain/person';
import { useFamily, type FamilyDetails } from '@/hooks/family/use-family';
import type { StackScreenProps } from '@/navigation/routes';

/** One person's portrait page. */
export function PersonScreen({ route }: StackScreenProps<'Person'>): ReactNode {
  const family = useFamily();
  const person = family?.graph.nodesById.get(route.params.personId)?.person;
  if (family && person) return <Portrait family={family} person={person} />;
  return <Screen>{family ? <PersonNotFound /> : <PortraitSkeleton />}</Screen>;
}

function Portrait({
  family,
  person,
}: {
  family: FamilyDetails;
  person: Person;
}): ReactNode {
  const navigation = useNavigation();
  const editPerson = (): void =>
    navigation.navigate('PersonEditor', { mode: 'edit', personId: person.id });
  return (
    <Screen>
      <StackHeader>
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${person.name}`}
          icon={Pencil}
          variant="outline"
          size="compact"
          onPress={editPerson}
        />
      </StackHeader>
      <ScreenBody>
        <PortraitHeading family={family} person={person} />
        <ReplacedWordingCallout ownerId={person.id} />
        {person.note.trim() ? (
          <Text variant="story" selectable>
            {person.note}
          </Text>
        ) : (
          <Button
            label="Add a few words"
            variant="text"
            size="compact"
            className="-my-3"
            onPress={editPerson}
          />
        )}
        <LifeDates person={person} />
        <PersonMomentsPreview
          family={family}
          person={person}
          onOpenMoment={momentId =>
            navigation.dispatch(StackActions.push('MomentDetail', { momentId }))
          }
          onSeeAll={() =>
            navigation.navigate('PersonMoments', { personId: person.id })
          }
        />
        <CloseFamily
          family={family}
          person={person}
          destination="page"
          onSelect={personId =>
            navigation.dispatch(StackActions.push('Person', { personId }))
          }
        />
        <MentionsRow person={person} />
        <EarlierVersionsRow ownerId={person.id} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Add a relative"
          icon={UserRoundPlus}
          variant="secondary"
          onPress={() =>
            navigation.navigate('PersonEditor', {
              mode: 'relative',
              anchorId: person.id,
            })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}

function PortraitSkeleton(): ReactNode {
  return (
    <>
      <StackHeader />
      <View className="items-center gap-4 px-5">
        <Skeleton className="h-32 w-32 rounded-full" />
        <Skeleton className="h-8 w-48" />
        <Skeleton className="h-28 w-full" />
      </View>
    </>
  );
}
