import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SubjectName } from '@/domain/family/subject';
import {
  countOmittedFacts,
  listImportWarnings,
  listPeopleWithOutcome,
} from '@/domain/gedcom/plan/import-summary';
import type { ImportPlan } from '@/domain/gedcom/plan/plan-import';
import { formatCount, formatNumber } from '@/domain/text';
import type { ImportPreview } from '@/hooks/gedcom/use-import-preview';
import { requestPremium } from '@/stores/premium-store';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { getListTexts, type ImportListName } from './list-texts';
import { MomentsOption } from './MomentsOption';
import { WarningsRow } from './WarningsRow';

const LIST_NAMES: ImportListName[] = [
  'added',
  'links',
  'alreadyInTree',
  'leftOut',
  'overLimit',
  'beyondGenerations',
  'unconnected',
];

interface ImportReviewProps {
  preview: ImportPreview;
  subjectName: SubjectName;
  includesMissingDetails: boolean;
  includesMoments: boolean;
  isImporting: boolean;
  isDisabled: boolean;
  onChangeIncludesMissingDetails: (includesMissingDetails: boolean) => void;
  onChangeIncludesMoments: (includesMoments: boolean) => void;
  onChangeSelf: () => void;
  onShowList: (name: ImportListName) => void;
  /** Undefined when there was no question. */
  onAskAgain: (() => void) | undefined;
  onImport: () => void;
}

export function ImportReview({
  preview,
  subjectName,
  includesMissingDetails,
  includesMoments,
  isImporting,
  isDisabled,
  onChangeIncludesMissingDetails,
  onChangeIncludesMoments,
  onChangeSelf,
  onShowList,
  onAskAgain,
  onImport,
}: ImportReviewProps): ReactNode {
  const { plan } = preview;
  const texts = getListTexts(subjectName);
  const addedCount = listPeopleWithOutcome(plan, 'added').length;
  const addedText = formatCount(addedCount, 'person', 'people');
  const hasChanges =
    addedCount + plan.links.length + plan.gainedDetails.size > 0;
  const omittedFactCount = countOmittedFacts(plan);

  return (
    <>
      <ScreenBody>
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {addedCount > 0 ? `${addedText} to add` : 'Nobody new to add'}
          </Text>
          <Text className="text-muted-foreground">
            {describeSelf(plan, subjectName)}
          </Text>
          <Button
            label="Choose someone else"
            variant="text"
            size="compact"
            className="-mb-3 self-start px-0"
            onPress={onChangeSelf}
          />
        </View>
        <ListGroup
          footer={
            omittedFactCount > 0
              ? `The import leaves out ${formatCount(omittedFactCount, 'other detail')}, such as an occupation, a source or a photo.`
              : undefined
          }
        >
          {LIST_NAMES.map(name => {
            const value = formatListSize(plan, name);
            return (
              value !== null && (
                <ListRow
                  key={name}
                  icon={texts[name].icon}
                  title={texts[name].title}
                  value={value}
                  onPress={() => onShowList(name)}
                />
              )
            );
          })}
          <WarningsRow messages={listImportWarnings(plan)} />
          {onAskAgain && (
            <ListRow
              icon={CircleHelp}
              title="Answer the questions again"
              onPress={onAskAgain}
            />
          )}
        </ListGroup>
        {formatListSize(plan, 'overLimit') !== null && (
          <Button
            label="Add them all with Premium"
            variant="text"
            size="compact"
            className="-my-2"
            onPress={() => void requestPremium('people')}
          />
        )}
        {plan.incompletePersonCount > 0 && (
          <ListGroup
            footer={`The file knows more about ${formatCount(plan.incompletePersonCount, 'person', 'people')} already in the tree, such as a date or a birthplace. What you typed is kept.`}
          >
            <SwitchRow
              icon={UserRoundPen}
              title="Fill in missing details"
              isOn={includesMissingDetails}
              onChange={onChangeIncludesMissingDetails}
            />
          </ListGroup>
        )}
        <MomentsOption
          preview={preview}
          isOn={includesMoments}
          onChange={onChangeIncludesMoments}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={addedCount > 0 ? `Add ${addedText}` : 'Update the tree'}
          isBusy={isImporting}
          isDisabled={isDisabled || !hasChanges}
          onPress={onImport}
        />
      </ScreenFooter>
    </>
  );
}

/** Returns null for an empty list. */
function formatListSize(plan: ImportPlan, name: ImportListName): string | null {
  const { links, excludedLinks } = plan;
  if (name === 'links' && excludedLinks.length > 0)
    return `${formatNumber(links.length)} of ${formatNumber(links.length + excludedLinks.length)}`;
  const count = (name === 'links' ? links : listPeopleWithOutcome(plan, name))
    .length;
  return count > 0 ? formatNumber(count) : null;
}

/** An import never changes whose story it is. */
function describeSelf(
  { matching }: ImportPlan,
  subjectName: SubjectName,
): string {
  const pickedNode = matching.fileFamily.graph.self;
  const pickedName = pickedNode?.person.name;
  const { self } = matching.storyGraph;
  if (self && pickedNode && matching.matches.get(pickedNode) !== self)
    return `The tree stays drawn around ${self.person.name}. ${pickedName} is someone else.`;
  return subjectName === null
    ? `In this file, you are ${pickedName}.`
    : `The tree is drawn around ${pickedName}.`;
}
