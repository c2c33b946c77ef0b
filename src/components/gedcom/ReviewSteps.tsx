import { useState, type ReactNode } from 'react';
import type { SubjectName } from '@/domain/family/subject';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import {
  DEFAULT_INCLUSIONS,
  type IdentityChoices,
  type MatchAnswer,
} from '@/domain/gedcom/plan/import-request';
import { useImportGedcom } from '@/hooks/gedcom/use-gedcom';
import { useImportPreview } from '@/hooks/gedcom/use-import-preview';
import { useIsSettled } from '@/hooks/use-is-settled';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { Skeleton } from '../ui/Skeleton';
import { StackHeader } from '../ui/StackHeader';
import { listLinkRows, listPersonRows } from './import-rows';
import { ImportReview } from './ImportReview';
import { getListTexts, type ImportListName } from './list-texts';
import { QuestionStep } from './QuestionStep';
import { InclusionStep } from './InclusionStep';

interface ReviewStepsProps {
  file: GedcomFile;
  identities: IdentityChoices;
  subjectName: SubjectName;
  onChangeAnswers: (answers: MatchAnswer[]) => void;
  onChangeSelf: () => void;
}

/** The open questions, then the review and its lists. */
export function ReviewSteps({
  file,
  identities,
  subjectName,
  onChangeAnswers,
  onChangeSelf,
}: ReviewStepsProps): ReactNode {
  const { id: storyId } = useActiveStory();
  const [inclusions, setInclusions] = useState(DEFAULT_INCLUSIONS);
  const [includesMoments, setIncludesMoments] = useState(false);
  const [skipsQuestions, setSkipsQuestions] = useState(false);
  const [shownList, setShownList] = useState<ImportListName | null>(null);
  const request = { file, storyId, identities, inclusions, includesMoments };
  const { mutate: importFile, isPending, isSuccess } = useImportGedcom(request);
  const { preview, isStale } = useImportPreview(
    request,
    isPending || isSuccess,
  );
  const { answers } = preview?.plan.matching.identities ?? identities;
  const isDisabled = !useIsSettled(answers.length) || isStale;
  const questions = skipsQuestions ? [] : (preview?.plan.questions ?? []);

  if (questions[0]) {
    return (
      <QuestionStep
        question={questions[0]}
        answeredCount={answers.length}
        openCount={questions.length}
        isDisabled={isDisabled}
        subjectName={subjectName}
        addsDetails
        onAnswer={answer => onChangeAnswers([...answers, answer])}
        onSkipRest={() => setSkipsQuestions(true)}
        onBack={() =>
          answers.length > 0
            ? onChangeAnswers(answers.slice(0, -1))
            : onChangeSelf()
        }
      />
    );
  }
  if (preview && shownList) {
    const field = shownList === 'links' ? 'links' : 'people';
    const { title, message } = getListTexts(subjectName)[shownList];
    return (
      <InclusionStep
        title={title}
        message={message}
        rows={
          shownList === 'links'
            ? listLinkRows(preview.plan)
            : listPersonRows(preview.plan, shownList)
        }
        onBack={changes => {
          if (changes.size > 0)
            setInclusions({
              ...inclusions,
              [field]: new Map([...inclusions[field], ...changes]),
            });
          setShownList(null);
        }}
      />
    );
  }

  function askAgain(): void {
    setSkipsQuestions(false);
    onChangeAnswers([]);
  }
  return (
    <>
      <StackHeader title="Import a tree" dismissKind="close" />
      {preview ? (
        <ImportReview
          preview={preview}
          subjectName={subjectName}
          includesMissingDetails={inclusions.includesMissingDetails}
          includesMoments={includesMoments}
          isImporting={isPending}
          isDisabled={isDisabled}
          onChangeIncludesMissingDetails={includesMissingDetails =>
            setInclusions({ ...inclusions, includesMissingDetails })
          }
          onChangeIncludesMoments={setIncludesMoments}
          onChangeSelf={onChangeSelf}
          onShowList={setShownList}
          onAskAgain={
            answers.length > 0 || skipsQuestions ? askAgain : undefined
          }
          onImport={() => importFile()}
        />
      ) : (
        <Skeleton className="mx-5 h-64" />
      )}
    </>
  );
}
