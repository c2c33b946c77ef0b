import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyFamily } from '@/components/family/EmptyFamily';
import { FamilyHeader } from '@/components/family/FamilyHeader';
import { FirstRelativePrompt } from '@/components/family/FirstRelativePrompt';
import { PeopleList } from '@/components/family/PeopleList';
import { PersonSheet } from '@/components/family/person-sheet/PersonSheet';
import { FamilyTree } from '@/components/family/tree/FamilyTree';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabActionButton } from '@/components/ui/TabActionButton';
import { TabHeader } from '@/components/ui/TabHeader';
import type { Person } from '@/domain/person';
import { useFamily, type FamilyDetails } from '@/hooks/family/use-family';
import { useFamilyView, type FamilyView } from '@/hooks/family/use-family-view';
import type { TabParams } from '@/navigation/routes';

export function FamilyScreen({
  route,
}: BottomTabScreenProps<TabParams, 'Family'>): ReactNode {
  const family = useFamily(useIsFocused());
  const view = useFamilyView(route.params);
  return (
    <Screen>
      {family ? <Family family={family} view={view} /> : <FamilySkeleton />}
    </Screen>
  );
}

function Family({
  family,
  view,
}: {
  family: FamilyDetails;
  view: FamilyView;
}): ReactNode {
  const navigation = useNavigation();
  const { nodes, nodesById, self } = family.graph;
  const focus =
    nodesById.get(view.focusId ?? '') ??
    self ??
    nodes.find(({ person }) => !person.isPlaceholder);
  const focusId = focus?.person.id;
  const sheetPerson = nodesById.get(view.sheetPersonId ?? '')?.person;

  return (
    <>
      <FamilyContent family={family} focus={focus?.person} view={view} />
      {sheetPerson && (
        <PersonSheet
          key={sheetPerson.id}
          family={family}
          person={sheetPerson}
          view={view}
        />
      )}
      <TabActionButton
        icon={UserRoundPlus}
        label="Add a person"
        onPress={() =>
          navigation.navigate(
            'PersonEditor',
            focusId
              ? { mode: 'relative', anchorId: focusId }
              : { mode: 'self', isOwnLife: true },
          )
        }
      />
    </>
  );
}

function FamilyContent({
  family,
  focus,
  view,
}: {
  family: FamilyDetails;
  focus: Person | undefined;
  view: FamilyView;
}): ReactNode {
  const header = (
    <FamilyHeader family={family} view={view} hasPeople={focus !== undefined} />
  );
  if (!focus) return <EmptyFamily header={header} />;
  if (view.isList)
    return (
      <PeopleList
        family={family}
        header={header}
        onOpenPerson={view.openSheet}
      />
    );
  return (
    <>
      {/* Dragging the tree pans it, so a header that is too tall scrolls by itself. */}
      <ScrollView className="max-h-[45%] grow-0" alwaysBounceVertical={false}>
        {header}
        {focus.isSelf && family.people.length === 1 && (
          <FirstRelativePrompt selfId={focus.id} />
        )}
      </ScrollView>
      <FamilyTree
        family={family}
        focus={focus}
        chosenScope={view.scope}
        onChangeScope={view.setScope}
        onFocusPerson={view.focusPerson}
        onOpenPerson={view.openSheet}
      />
    </>
  );
}

function FamilySkeleton(): ReactNode {
  return (
    <>
      <TabHeader title="Family" />
      <View className="flex-1 items-center justify-center gap-16 pb-32">
        <View className="flex-row gap-10">
          <Skeleton className="h-16 w-16 rounded-full" />
          <Skeleton className="h-16 w-16 rounded-full" />
        </View>
        <Skeleton className="h-20 w-20 rounded-full" />
      </View>
    </>
  );
}
