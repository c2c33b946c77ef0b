import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FilePeopleList } from '@/components/gedcom/FilePeopleList';
import { ImportIntroduction } from '@/components/gedcom/ImportIntroduction';
import { ImportReview } from '@/components/gedcom/ImportReview';
import { OUTCOME_TEXTS } from '@/components/gedcom/outcome-texts';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import { listPeopleWithOutcome } from '@/domain/gedcom/import-summary';
import type { ImportOutcome, ImportRequest } from '@/domain/gedcom/plan-import';
import { formatCount } from '@/domain/text';
import { useImportPreview, usePickGedcomFile } from '@/hooks/gedcom/use-gedcom';
import { useActiveStory } from '@/hooks/stories/use-active-story';

export function GedcomImportScreen(): ReactNode {
  const {
    data: file,
    error,
    isPending,
    mutate: pickFile,
  } = usePickGedcomFile();
  return (
    <Screen>
      {file ? (
        <ImportSteps file={file} />
      ) : (
        <>
          <StackHeader title="Import a tree" dismissKind="close" />
          <ImportIntroduction
            error={error}
            isReading={isPending}
            onChooseFile={pickFile}
          />
        </>
      )}
    </Screen>
  );
}

function ImportSteps({ file }: { file: GedcomFile }): ReactNode {
  const { id: storyId } = useActiveStory();
  const [selfId, setSelfId] = useState<string>();
  if (selfId !== undefined) {
    return (
      <ReviewStep
        request={{ file, selfId, storyId }}
        onChangeSelf={() => setSelfId(undefined)}
      />
    );
  }
  const people = file.people.filter(({ isPlaceholder }) => !isPlaceholder);
  return (
    <>
      <StackHeader title="Which one is you?" dismissKind="close" />
      <FilePeopleList
        message={`This file holds ${formatCount(people.length, 'person', 'people')}. Your tree is drawn around the one you choose.`}
        people={people}
        onSelect={({ id }) => setSelfId(id)}
      />
    </>
  );
}

function ReviewStep({
  request,
  onChangeSelf,
}: {
  request: ImportRequest;
  onChangeSelf: () => void;
}): ReactNode {
  const preview = useImportPreview(request);
  const [shownOutcome, setShownOutcome] = useState<ImportOutcome>();
  usePreventRemove(shownOutcome !== undefined, () =>
    setShownOutcome(undefined),
  );

  return (
    <>
      {preview && shownOutcome && (
        <>
          <StackHeader title={OUTCOME_TEXTS[shownOutcome].title} />
          <FilePeopleList
            message={OUTCOME_TEXTS[shownOutcome].message}
            people={listPeopleWithOutcome(
              request.file,
              preview.plan,
              shownOutcome,
            )}
          />
        </>
      )}
      {/* Hidden and not unmounted, so that it keeps its choices. */}
      <View
        className="flex-1"
        style={{ display: shownOutcome ? 'none' : 'flex' }}
      >
        <StackHeader title="Import a tree" dismissKind="close">
          <Button
            label="Not me"
            variant="text"
            size="compact"
            className="px-1"
            onPress={onChangeSelf}
          />
        </StackHeader>
        {preview ? (
          <ImportReview
            request={request}
            preview={preview}
            onShowPeople={setShownOutcome}
          />
        ) : (
          <Skeleton className="mx-5 h-64" />
        )}
      </View>
    </>
  );
}
