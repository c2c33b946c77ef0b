import { usePreventRemove } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { PlannedPerson } from '@/domain/relatives/plan-people';
import {
  describePeople,
  describePersonLimit,
  describePersonOutcome,
} from '@/domain/relatives/receive-text';
import type { ReceiveReview } from '@/hooks/relatives/use-receive-review';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import { requestPremium } from '@/stores/premium-store';
import { PersonAvatar } from '../family/PersonAvatar';
import { ImportRowList } from '../gedcom/ImportRowList';
import { Button } from '../ui/Button';
import { FooterSummary } from '../ui/FooterSummary';
import { ListRow } from '../ui/ListRow';
import { ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { PersonChoiceSheet } from './PersonChoiceSheet';

interface PeopleStepProps {
  review: ReceiveReview;
  isDisabled: boolean;
  onBack: () => void;
  onSave: () => void;
}

/** Shows who each person was taken for, before anything is saved. */
export function PeopleStep({
  review,
  isDisabled,
  onBack,
  onSave,
}: PeopleStepProps): ReactNode {
  const { people } = review.plan;
  const { senderName } = review.choices;
  const sheet = useSheetSelection<PlannedPerson>();
  const rows = useMemo(
    () =>
      people.map(planned => ({
        key: planned.fileNode.person.id,
        person: planned.fileNode.person,
        subtitle: describePersonOutcome(planned, senderName),
      })),
    [people, senderName],
  );
  const overLimitCount = people.filter(
    ({ outcome }) => outcome === 'overLimit',
  ).length;
  usePreventRemove(true, onBack);

  function openSheet(personId: string): void {
    const planned = people.find(
      ({ fileNode }) => fileNode.person.id === personId,
    );
    if (planned) sheet.open(planned);
  }

  return (
    <>
      <StackHeader title="Who was there" />
      <ImportRowList
        message={describePeople(people)}
        rows={rows}
        renderRow={({ key, person, subtitle }) => (
          <ListRow
            title={person.name}
            subtitle={subtitle}
            leading={<PersonAvatar person={person} size={40} />}
            onPress={() => openSheet(key)}
          />
        )}
      />
      <ScreenFooter>
        {overLimitCount > 0 && (
          <>
            <FooterSummary>{describePersonLimit(overLimitCount)}</FooterSummary>
            <Button
              label="See Premium"
              variant="text"
              size="compact"
              onPress={() => void requestPremium('people')}
            />
          </>
        )}
        <Button
          label="Add to the story"
          isDisabled={isDisabled}
          onPress={onSave}
        />
      </ScreenFooter>
      {sheet.item && (
        <PersonChoiceSheet
          review={review}
          planned={sheet.item}
          {...sheet.sheetProps}
        />
      )}
    </>
  );
}
