import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  listImportWarnings,
  listPeopleWithOutcome,
} from '@/domain/gedcom/import-summary';
import type { ImportOutcome, ImportRequest } from '@/domain/gedcom/plan-import';
import { formatCount, formatNumber } from '@/domain/text';
import { useImportGedcom } from '@/hooks/gedcom/use-gedcom';
import type { ImportPreview } from '@/lib/gedcom/import-gedcom';
import { requestPremium } from '@/stores/premium-store';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { OUTCOME_TEXTS } from './outcome-texts';
import { WarningsRow } from './WarningsRow';

const OUTCOMES: ImportOutcome[] = [
  'added',
  'alreadyInTree',
  'overLimit',
  'beyondGenerations',
  'unconnected',
];

interface ImportReviewProps {
  request: ImportRequest;
  preview: ImportPreview;
  onShowPeople: (outcome: ImportOutcome) => void;
}

export function ImportReview({
  request,
  preview,
  onShowPeople,
}: ImportReviewProps): ReactNode {
  const { file, selfId } = request;
  const { plan } = preview;
  const [includesMoments, setIncludesMoments] = useState(false);
  const { mutate: importFile, isPending } = useImportGedcom(request);
  const countPeople = (outcome: ImportOutcome): number =>
    listPeopleWithOutcome(file, plan, outcome).length;
  const addedText = formatCount(countPeople('added'), 'person', 'people');
  const hasPeople = countPeople('added') > 0;

  return (
    <>
      <ScreenBody>
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {hasPeople ? `${addedText} to add` : 'Nobody new to add'}
          </Text>
          <Text className="text-muted-foreground">
            In this tree, you are{' '}
            {file.people.find(({ id }) => id === selfId)?.name}.
          </Text>
        </View>
        <ListGroup>
          {OUTCOMES.filter(outcome => countPeople(outcome) > 0).map(outcome => (
            <ListRow
              key={outcome}
              icon={OUTCOME_TEXTS[outcome].icon}
              title={OUTCOME_TEXTS[outcome].title}
              value={formatNumber(countPeople(outcome))}
              onPress={() => onShowPeople(outcome)}
            />
          ))}
          <WarningsRow messages={listImportWarnings(file, plan)} />
        </ListGroup>
        <MomentsOption
          preview={preview}
          isOn={includesMoments}
          onChange={setIncludesMoments}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={hasPeople ? `Add ${addedText}` : 'Add the new links'}
          isBusy={isPending}
          isDisabled={!hasPeople && plan.relations.length === 0}
          onPress={() => importFile({ includesMoments })}
        />
        {countPeople('overLimit') > 0 && (
          <Button
            label="Add them all with Premium"
            variant="text"
            size="compact"
            onPress={() => void requestPremium('people')}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function MomentsOption({
  preview: { moments, overLimitMomentCount },
  ...switchProps
}: {
  preview: ImportPreview;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  if (moments.length + overLimitMomentCount === 0) return null;
  const limitText =
    overLimitMomentCount > 0
      ? ` Another ${formatNumber(overLimitMomentCount)} would need Premium.`
      : '';
  return (
    <ListGroup
      footer={`Puts ${formatCount(moments.length, 'moment')} on your timeline.${limitText}`}
    >
      <SwitchRow
        icon={CalendarHeart}
        title="Add births and marriages"
        {...switchProps}
      />
    </ListGroup>
  );
}
