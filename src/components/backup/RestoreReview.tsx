import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookPlus from 'lucide-react-native/icons/book-plus';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Network from 'lucide-react-native/icons/network';
import Replace from 'lucide-react-native/icons/replace';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import { useContext, useState, type ReactNode } from 'react';
import { formatDay } from '@/domain/backup/backup-text';
import { countManifest } from '@/domain/backup/manifest';
import { RETENTION_DAYS } from '@/domain/record';
import { formatCount } from '@/domain/text';
import { ActiveStoryContext } from '@/hooks/stories/use-active-story';
import type { Backup } from '@/lib/backup/read-backup';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';
import { ReplacementWarning } from './ReplacementWarning';
import { StorySummaryCard } from './StorySummaryCard';

interface RestoreReviewProps {
  backup: Backup;
  onSubmit: (replacedStoryId: string | null) => void;
}

export function RestoreReview({
  backup,
  onSubmit,
}: RestoreReviewProps): ReactNode {
  const { manifest } = backup;
  const activeStory = useContext(ActiveStoryContext);
  const [replacedStoryId, setReplacedStoryId] = useState<string | null>(null);

  return (
    <>
      <ScreenBody>
        <StepIntro
          icon={ArchiveRestore}
          title="Here’s what it holds"
          message="Nothing changes until you restore it."
        />
        <StorySummaryCard
          name={manifest.story.name}
          subtitle={`Made on ${formatDay(Date.parse(manifest.exportedAt))}`}
          counts={countManifest(manifest)}
        />
        <RestoreNotes backup={backup} />
        {activeStory && (
          <ListGroup title="Where it goes">
            <ChoiceRow
              title="Add as a new story"
              subtitle="Nothing else changes"
              icon={BookPlus}
              isSelected={replacedStoryId === null}
              onPress={() => setReplacedStoryId(null)}
            />
            <ChoiceRow
              title="Replace the current story"
              subtitle={`“${activeStory.name}” moves to Recently deleted for ${RETENTION_DAYS} days`}
              icon={Replace}
              isSelected={replacedStoryId !== null}
              onPress={() => setReplacedStoryId(activeStory.id)}
            />
          </ListGroup>
        )}
      </ScreenBody>
      <ScreenFooter>
        {replacedStoryId && <ReplacementWarning />}
        <Button
          label={replacedStoryId ? 'Replace and restore' : 'Restore story'}
          variant={replacedStoryId ? 'destructive' : 'primary'}
          onPress={() => onSubmit(replacedStoryId)}
        />
      </ScreenFooter>
    </>
  );
}

function RestoreNotes({ backup }: { backup: Backup }): ReactNode {
  const { manifest, missingPhotoCount, damagedPhotoCount, repairs } = backup;
  return (
    <>
      {manifest.isFamilyCopy && (
        <Callout
          icon={Users}
          title="This is a family copy"
          message="It holds no Private moments. If it replaces your own story, you’ll lose the ones you have."
        />
      )}
      {damagedPhotoCount > 0 && (
        <Callout
          isWarning
          icon={FileExclamationPoint}
          title={`${formatCount(damagedPhotoCount, 'photo is', 'photos are')} damaged`}
          message="Everything else can be restored. If you have another copy of this backup, try that one first."
        />
      )}
      {missingPhotoCount > 0 && (
        <Callout
          isWarning
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, 'photo isn’t', 'photos aren’t')} in the file`}
          message="Everything else will be restored, and each absent photo marked as missing."
        />
      )}
      {backup.unusableRecordingCount > 0 && (
        <Callout
          isWarning
          icon={MicOff}
          title={`${formatCount(backup.unusableRecordingCount, 'recording is', 'recordings are')} damaged or absent`}
          message="Everything else can be restored, written words too. If you have another copy of this backup, try that one first."
        />
      )}
      {repairs.droppedReferenceCount > 0 && (
        <Callout
          icon={Unlink}
          title={`${formatCount(repairs.droppedReferenceCount, 'link')} will be left out`}
          message="Each leads to a person or a category that isn’t in the file. No moment is lost."
        />
      )}
      {repairs.breaksFamilyRule && (
        <Callout
          icon={Network}
          title="The family tree needs a look"
          message="Some links don’t fit the tree, such as a third parent. They’ll be kept, and you can put them right in Family."
        />
      )}
    </>
  );
}
