import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Replace from 'lucide-react-native/icons/replace';
import { useContext, useState, type ReactNode } from 'react';
import { formatDay } from '@/domain/backup/backup-text';
import { countManifest } from '@/domain/backup/manifest';
import { RETENTION_DAYS } from '@/domain/record';
import { ActiveStoryContext } from '@/hooks/stories/use-active-story';
import type { Backup } from '@/lib/backup/read-backup';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';
import { ReplacementWarning } from './ReplacementWarning';
import { RestoreNotes } from './RestoreNotes';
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
        {/* A family copy is partial, so replacing a story with it would delete the rest. */}
        {activeStory && !manifest.isFamilyCopy && (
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
