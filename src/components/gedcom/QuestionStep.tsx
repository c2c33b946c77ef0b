import { usePreventRemove } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getShortName } from '@/domain/family/person-text';
import { formatPossessive, type SubjectName } from '@/domain/family/subject';
import {
  formatGainedDetails,
  listGainedDetails,
} from '@/domain/gedcom/plan/gained-details';
import type { MatchAnswer } from '@/domain/gedcom/plan/import-request';
import type { NodePair } from '@/domain/gedcom/plan/person-matcher';
import { formatNumber, joinWithAnd } from '@/domain/text';
import { useFamily } from '@/hooks/family/use-family';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { PersonComparisonCard } from '../family/PersonComparison';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { mergeClassNames } from '../ui/class-names';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';

/** With fewer open questions, answering them is as quick as skipping them. */
const MIN_SKIPPED_COUNT = 5;

const PRONOUNS = {
  female: { object: 'her', keeps: 'she keeps her', gains: 'gains' },
  male: { object: 'him', keeps: 'he keeps his', gains: 'gains' },
  unknown: { object: 'them', keeps: 'they keep their', gains: 'gain' },
};

interface QuestionStepProps {
  question: NodePair;
  answeredCount: number;
  openCount: number;
  isDisabled: boolean;
  subjectName: SubjectName;
  /** Whether a "yes" fills the person's empty fields from the file. */
  addsDetails: boolean;
  onAnswer: (answer: MatchAnswer) => void;
  onSkipRest: () => void;
  onBack: () => void;
}

export function QuestionStep({
  question,
  answeredCount,
  openCount,
  isDisabled,
  subjectName,
  addsDetails,
  onAnswer,
  onSkipRest,
  onBack,
}: QuestionStepProps): ReactNode {
  const { fileNode, storyNode } = question;
  const { id: storyPersonId, isSelf } = storyNode.person;
  const family = useFamily();
  const isShortWindow = useIsShortWindow();
  // Two fixed buttons in large text would hide the second person.
  const hasLargeText = useHasLargeText();
  const kinship = family?.kinships.get(storyPersonId);
  const selfText = isSelf && subjectName === null ? 'You' : undefined;
  const answerQuestion = (isSame: boolean): void =>
    onAnswer({ filePersonId: fileNode.person.id, storyPersonId, isSame });
  usePreventRemove(true, onBack);
  const answerButtons = (
    <View className="gap-2">
      <Button
        label="Yes, the same person"
        isDisabled={isDisabled}
        onPress={() => answerQuestion(true)}
      />
      <Button
        label={`No, add ${PRONOUNS[fileNode.person.gender ?? 'unknown'].object} separately`}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => answerQuestion(false)}
      />
    </View>
  );

  return (
    <>
      <StackHeader
        title={`Question ${formatNumber(answeredCount + 1)} of ${formatNumber(answeredCount + openCount)}`}
      />
      <ScreenBody key={answeredCount}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.4}
          className={mergeClassNames(
            'text-center',
            isShortWindow && '-my-2 text-[22px] leading-[28px]',
          )}
        >
          Is this the same person?
        </Text>
        <View className="gap-3">
          <PersonComparisonCard
            label={`In ${formatPossessive(subjectName)} tree`}
            node={storyNode}
            kinship={
              kinship
                ? upperFirst(`${formatPossessive(subjectName)} ${kinship}`)
                : selfText
            }
            portrait={family?.portraits[storyPersonId]}
          />
          <PersonComparisonCard label="In the file" node={fileNode} />
          <Callout
            icon={Info}
            message={describeOutcome(question, addsDetails)}
          />
        </View>
        {hasLargeText && answerButtons}
        {openCount >= MIN_SKIPPED_COUNT && (
          <Button
            label={`Say no to all ${formatNumber(openCount)} that are left`}
            variant="text"
            size="compact"
            onPress={onSkipRest}
          />
        )}
      </ScreenBody>
      {!hasLargeText && <ScreenFooter>{answerButtons}</ScreenFooter>}
    </>
  );
}

function describeOutcome(
  { fileNode, storyNode }: NodePair,
  addsDetails: boolean,
): string {
  if (storyNode.person.isPlaceholder) {
    const names = storyNode.children.map(({ person }) => getShortName(person));
    return `If so, ${getShortName(fileNode.person)} becomes the parent of ${joinWithAnd(names)}.`;
  }
  const { keeps, gains } =
    PRONOUNS[storyNode.person.gender ?? fileNode.person.gender ?? 'unknown'];
  const details = formatGainedDetails(
    listGainedDetails(storyNode.person, fileNode.person),
  );
  return addsDetails && details
    ? `If so, ${keeps} name here, and ${gains} ${details} from the file.`
    : `If so, ${keeps} name and details here.`;
}
