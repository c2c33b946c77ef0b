import { useState, type ReactNode } from 'react';
import { CharacterSetStep } from '@/components/gedcom/CharacterSetStep';
import { ImportIntroduction } from '@/components/gedcom/ImportIntroduction';
import { ParentsStep } from '@/components/gedcom/ParentsStep';
import { ReviewSteps } from '@/components/gedcom/ReviewSteps';
import { SelfStep } from '@/components/gedcom/SelfStep';
import { ProgressState } from '@/components/ui/ProgressState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { getSubjectName } from '@/domain/family/subject';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import {
  createIdentityChoices,
  type IdentityChoices,
} from '@/domain/gedcom/plan/import-request';
import { useSelf } from '@/hooks/family/use-people';
import { useGedcomFile } from '@/hooks/gedcom/use-gedcom-file';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { CancelledError } from '@/lib/cancellation';

export function GedcomImportScreen(): ReactNode {
  const reading = useGedcomFile();
  const file = reading.task.data;
  return (
    <Screen>
      {file ? (
        <ImportSteps file={file} />
      ) : (
        <>
          <StackHeader title="Import a tree" dismissKind="close" />
          <FileSteps {...reading} />
        </>
      )}
    </Screen>
  );
}

function FileSteps({
  task,
  question,
}: ReturnType<typeof useGedcomFile>): ReactNode {
  if (question)
    return (
      <CharacterSetStep
        question={question}
        onChoose={question.chooseEncoding}
      />
    );
  if (task.isPending && task.progress > 0) {
    return (
      <ScreenBody>
        <ProgressState
          title="Reading the file"
          message="Nothing is added until you have checked it."
          progress={task.progress}
          onCancel={task.cancel}
        />
      </ScreenBody>
    );
  }
  return (
    <ImportIntroduction
      error={task.error instanceof CancelledError ? null : task.error}
      isReading={task.isPending}
      onChooseFile={() => task.mutate()}
    />
  );
}

function ImportSteps({ file }: { file: GedcomFile }): ReactNode {
  const story = useActiveStory();
  const self = useSelf();
  const [identities, setIdentities] = useState<IdentityChoices | null>(null);
  if (!identities)
    return (
      <SelfStep
        file={file}
        self={self}
        onSelect={id => setIdentities(createIdentityChoices(id))}
      />
    );

  const { selfId, parentSetIndex } = identities;
  const subjectName = getSubjectName(
    story,
    self ?? file.people.find(({ id }) => id === selfId),
  );
  const parentSets = file.parentSetsByChild.get(selfId);
  if (parentSets && parentSetIndex === null) {
    return (
      <ParentsStep
        file={file}
        parentSets={parentSets}
        subjectName={subjectName}
        onChoose={index =>
          setIdentities({ ...identities, parentSetIndex: index })
        }
        onBack={() => setIdentities(null)}
      />
    );
  }
  return (
    <ReviewSteps
      file={file}
      identities={identities}
      subjectName={subjectName}
      onChangeAnswers={answers => setIdentities({ ...identities, answers })}
      onChangeSelf={() => setIdentities(null)}
    />
  );
}
