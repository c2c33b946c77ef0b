import { StackActions, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { MergeChoiceFields } from '@/components/family/merge/MergeChoiceFields';
import { PersonComparisonCard } from '@/components/family/PersonComparison';
import { PersonNotFound } from '@/components/family/PersonNotFound';
import { PersonPicker } from '@/components/family/PersonPicker';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FieldError } from '@/components/ui/FieldError';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import type { FamilyNode } from '@/domain/family/graph';
import { createDefaultChoices, findMergeError } from '@/domain/family/merge';
import { formatKinship } from '@/domain/family/people-list';
import { useFamily, type FamilyDetails } from '@/hooks/family/use-family';
import { useMergePeople } from '@/hooks/family/use-merge';
import type { StackScreenProps } from '@/navigation/routes';

export function MergePeopleScreen({
  route,
}: StackScreenProps<'MergePeople'>): ReactNode {
  const family = useFamily();
  return (
    <Screen>
      <StackHeader title="Merge two people" dismissKind="cancel" />
      {family ? (
        <MergeSteps family={family} {...route.params} />
      ) : (
        <Skeleton className="mx-5 mt-2 h-28" />
      )}
    </Screen>
  );
}

function MergeSteps(props: {
  family: FamilyDetails;
  personId: string;
  otherId?: string;
}): ReactNode {
  // The merge removes one of the two while this screen is still closing.
  const [family] = useState(props.family);
  const [otherId = '', setOtherId] = useState(props.otherId);
  const first = family.graph.nodesById.get(props.personId);
  const second = family.graph.nodesById.get(otherId);
  if (!first) return <PersonNotFound />;
  if (second) {
    return (
      <MergeReview
        family={family}
        nodes={[first, second]}
        onChooseAgain={() => setOtherId(undefined)}
      />
    );
  }
  return (
    <ScreenBody>
      <Heading>{`Who is the same person as ${first.person.name}?`}</Heading>
      <PersonPicker
        family={family}
        role="radio"
        selectedIds={[]}
        excludedId={first.person.id}
        onSelect={({ id }) => setOtherId(id)}
      />
    </ScreenBody>
  );
}

interface MergeReviewProps {
  family: FamilyDetails;
  nodes: [FamilyNode, FamilyNode];
  onChooseAgain: () => void;
}

function MergeReview({
  family,
  nodes,
  onChooseAgain,
}: MergeReviewProps): ReactNode {
  const navigation = useNavigation();
  const [{ person: first }, { person: second }] = nodes;
  const [choices, setChoices] = useState(() => createDefaultChoices(...nodes));
  const error = findMergeError(family, [first.id, second.id]);
  const { merge, isMerging } = useMergePeople([first.id, second.id], personId =>
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Family',
        params: { personId, isSheetOpen: false },
      }),
    ),
  );
  return (
    <>
      <ScreenBody>
        <Heading>
          {error ? 'These two can’t be merged' : 'Is this the same person?'}
        </Heading>
        {error && <FieldError message={error.userMessage} />}
        {nodes.map((node, index) => (
          <PersonComparisonCard
            key={node.person.id}
            label={index === 0 ? 'One person' : 'The other'}
            node={node}
            kinship={formatKinship(family, node.person) ?? undefined}
            portrait={family.portraits[node.person.id]}
          />
        ))}
        {!error && (
          <>
            <MergeChoiceFields
              people={[first, second]}
              portraits={family.portraits}
              choices={choices}
              onChange={setChoices}
            />
            <Callout
              icon={Info}
              message="They become one person, with the moments, relatives and notes of both."
            />
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        {error ? (
          <Button
            label="Choose someone else"
            variant="secondary"
            onPress={onChooseAgain}
          />
        ) : (
          <Button
            label="Yes, merge them"
            isBusy={isMerging}
            onPress={() => merge(choices)}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={1.4}
      className="text-center"
    >
      {children}
    </Text>
  );
}
