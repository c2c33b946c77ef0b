import { useState, type ReactNode } from 'react';
import type { Comparison } from '@/domain/relatives/arrivals';
import {
  addPeopleAsNew,
  type ReceiveChoices,
} from '@/domain/relatives/choices';
import { useSubjectName } from '@/hooks/family/use-people';
import { useIsSettled } from '@/hooks/use-is-settled';
import { useReceiveMoments } from '@/hooks/relatives/use-receive-moments';
import {
  useComparison,
  useReceiveReview,
  type ReceiveReview,
} from '@/hooks/relatives/use-receive-review';
import type { Task } from '@/hooks/use-task';
import type { ReceivedFile } from '@/lib/relatives/read-received-file';
import { QuestionStep } from '../gedcom/QuestionStep';
import { Skeleton } from '../ui/Skeleton';
import { StackHeader } from '../ui/StackHeader';
import { TaskStatus } from '../ui/TaskStatus';
import { MomentsStep } from './MomentsStep';
import { PeopleStep } from './PeopleStep';

interface ReceiveStepsProps {
  file: ReceivedFile;
  senderName: string;
}

/** The moments, then "Is this the same person?", then the people, then saving. */
export function ReceiveSteps(props: ReceiveStepsProps): ReactNode {
  const task = useReceiveMoments(props.file);
  const comparison = useComparison(props.file.manifest, !task.isIdle);
  if (comparison) {
    return <CurrentStep {...props} comparison={comparison} task={task} />;
  }
  return (
    <>
      <StackHeader title="From a relative" />
      <Skeleton className="mx-5 h-64" />
    </>
  );
}

function CurrentStep({
  file,
  senderName,
  comparison,
  task,
}: ReceiveStepsProps & {
  comparison: Comparison;
  task: Task<ReceiveChoices, undefined>;
}): ReactNode {
  const review = useReceiveReview(file.manifest, senderName, comparison);
  const [isAtPeople, setIsAtPeople] = useState(false);
  const isSettled = useIsSettled(
    review.choices.answers.length + Number(isAtPeople),
  );
  const saveMoments = (): void => task.mutate(review.choices);

  if (!task.isIdle) {
    return (
      <>
        <StackHeader title="From a relative" />
        <TaskStatus
          task={task}
          title="Adding their moments"
          message="Please keep Heartwood open."
          errorTitle="Nothing was added"
        />
      </>
    );
  }
  if (isAtPeople) {
    return (
      <PeopleSteps
        review={review}
        isSettled={isSettled}
        onBack={() => setIsAtPeople(false)}
        onSave={saveMoments}
      />
    );
  }
  return (
    <MomentsStep
      file={file}
      review={review}
      onContinue={
        review.plan.people.length > 0 ? () => setIsAtPeople(true) : saveMoments
      }
    />
  );
}

function PeopleSteps({
  review,
  isSettled,
  onBack,
  onSave,
}: {
  review: ReceiveReview;
  /** False just after a step or an answer, when a tap may be the second of a double tap. */
  isSettled: boolean;
  onBack: () => void;
  onSave: () => void;
}): ReactNode {
  const { plan, choices, setChoices } = review;
  const { answers } = choices;
  const subjectName = useSubjectName();
  const questions = plan.people.flatMap(({ question }) => question ?? []);

  if (!questions[0]) {
    return (
      <PeopleStep
        review={review}
        isDisabled={!isSettled}
        onBack={onBack}
        onSave={onSave}
      />
    );
  }
  return (
    <QuestionStep
      question={questions[0]}
      answeredCount={answers.length}
      openCount={questions.length}
      isDisabled={!isSettled}
      subjectName={subjectName}
      addsDetails={false}
      onAnswer={answer =>
        setChoices({ ...choices, answers: [...answers, answer] })
      }
      onSkipRest={() =>
        setChoices(
          addPeopleAsNew(
            choices,
            questions.map(({ fileNode }) => fileNode.person.id),
          ),
        )
      }
      onBack={() =>
        answers.length > 0
          ? setChoices({ ...choices, answers: answers.slice(0, -1) })
          : onBack()
      }
    />
  );
}
