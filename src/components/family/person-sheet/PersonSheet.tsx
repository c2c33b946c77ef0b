import { useIsFocused, useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import Info from 'lucide-react-native/icons/info';
import Network from 'lucide-react-native/icons/network';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { getShortName } from '@/domain/family/person-text';
import { formatPossessive } from '@/domain/family/subject';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import type { FamilyView } from '@/hooks/family/use-family-view';
import { useMarkAsSelf } from '@/hooks/family/use-person-actions';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { StackParams } from '@/navigation/routes';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Sheet } from '../../ui/Sheet';
import { AddRelativeTiles } from './AddRelativeTiles';
import { CloseFamily } from './CloseFamily';
import { PersonHeading } from './PersonHeading';
import { PersonMomentsPreview } from './PersonMomentsPreview';

interface PersonSheetProps {
  family: FamilyDetails;
  person: Person;
  view: FamilyView;
}

/** It closes while a moment or the portrait page is open over the tab, and returns with it. */
export function PersonSheet({
  family,
  person,
  view,
}: PersonSheetProps): ReactNode {
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const isShortWindow = useIsShortWindow();
  const markAsSelf = useMarkAsSelf(person);
  const {
    graph: { self },
    subjectName,
  } = family;
  const isUnconnected =
    self !== null &&
    self.person.id !== person.id &&
    !family.kinships.has(person.id);

  function openEditor(params: StackParams['PersonEditor']): void {
    view.closeSheet();
    navigation.navigate('PersonEditor', params);
  }

  function editPerson(): void {
    openEditor({ mode: 'edit', personId: person.id });
  }

  return (
    <Sheet
      isOpen={view.isSheetOpen && isScreenFocused}
      onClose={view.closeSheet}
    >
      <PersonHeading family={family} person={person} onEdit={editPerson} />
      {!person.isPlaceholder && (
        <Button
          label={`More about ${person.isSelf ? (subjectName ?? 'you') : getShortName(person)}`}
          icon={BookUser}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('Person', { personId: person.id })}
        />
      )}
      {isUnconnected && (
        <Callout
          icon={Unlink}
          message={`Not linked to ${subjectName ?? 'you'} yet. If they’re family, say how they’re related.`}
        >
          <Button
            label={`Link to ${formatPossessive(subjectName)} tree`}
            variant="text"
            size="compact"
            onPress={() =>
              openEditor({
                mode: 'relative',
                anchorId: self.person.id,
                linkedPersonId: person.id,
              })
            }
          />
        </Callout>
      )}
      {person.isPlaceholder ? (
        <Callout
          icon={Info}
          message="This stands in for a parent, to keep brothers and sisters together."
        >
          <Button
            label="Add their name"
            variant="text"
            size="compact"
            onPress={editPerson}
          />
        </Callout>
      ) : (
        <PersonMomentsPreview
          family={family}
          person={person}
          onOpenMoment={momentId =>
            navigation.navigate('MomentDetail', { momentId })
          }
          onSeeAll={() =>
            navigation.navigate('PersonMoments', { personId: person.id })
          }
        />
      )}
      <AddRelativeTiles
        onAdd={kind =>
          openEditor({ mode: 'relative', anchorId: person.id, kind })
        }
      />
      <CloseFamily
        family={family}
        person={person}
        destination="tree"
        onSelect={view.focusPerson}
      />
      {!self && !person.isPlaceholder && (
        <>
          <Button
            label="This is me"
            icon={UserRoundCheck}
            variant="secondary"
            onPress={() => markAsSelf(true)}
          />
          <Button
            label={`This is ${getShortName(person)}’s story`}
            variant="text"
            size="compact"
            onPress={() => markAsSelf(false)}
          />
        </>
      )}
      {view.isList && (
        <Button
          label="Show in the tree"
          icon={Network}
          variant="text"
          size="compact"
          onPress={() => view.focusPerson(person.id)}
        />
      )}
      {/* The sheet can fill a short window, which leaves no backdrop to tap. */}
      {isShortWindow && (
        <Button label="Close" variant="secondary" onPress={view.closeSheet} />
      )}
    </Sheet>
  );
}
