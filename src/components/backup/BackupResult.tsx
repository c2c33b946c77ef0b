import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '@/domain/byte-count';
import { joinDetails } from '@/domain/text';
import { useExportBackup } from '@/hooks/backup/use-create-backup';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import type { BackupFile } from '@/lib/backup/create-backup';
import { Button } from '../ui/Button';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';
import { BackupNotes } from './BackupNotes';
import { StorySummaryCard } from './StorySummaryCard';

const LEAVE_QUESTION = {
  title: 'Leave without saving the file?',
  message: 'It isn’t kept anywhere until you save or share it.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay here',
};

export function BackupResult({ file }: { file: BackupFile }): ReactNode {
  const navigation = useNavigation();
  const [isExported, setIsExported] = useState(false);
  useConfirmLeave(!isExported, undefined, LEAVE_QUESTION);
  const noun = file.isFamilyCopy ? 'family copy' : 'backup';
  const exportButtons = (
    <BackupButtons
      file={file}
      isExported={isExported}
      onExported={() => setIsExported(true)}
    />
  );

  return (
    <>
      <ScreenBody>
        <View aria-live="polite">
          {isExported ? (
            <StepIntro
              icon={CircleCheck}
              title={`Your ${noun} is done`}
              message="To read it on a computer, unzip the file and open “index.html”."
            />
          ) : (
            <StepIntro
              icon={Archive}
              title={`Your ${noun} is ready`}
              message="One last step: save or share it, so that it’s kept somewhere other than this phone."
            />
          )}
        </View>
        <StorySummaryCard
          name={file.story.name}
          subtitle={joinDetails([
            formatByteCount(file.byteCount),
            getCheckLabel(file),
          ])}
          counts={file.counts}
        />
        <BackupNotes file={file} />
        {isExported && exportButtons}
      </ScreenBody>
      <ScreenFooter>
        {isExported ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          exportButtons
        )}
      </ScreenFooter>
    </>
  );
}

/** Unlike ExportButtons, it recommends Save, and records the time of the backup. */
function BackupButtons({
  file,
  isExported,
  onExported,
}: {
  file: BackupFile;
  isExported: boolean;
  onExported: () => void;
}): ReactNode {
  const { mutate, isPending, variables } = useExportBackup(file, onExported);
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Share"
        icon={Share}
        variant="secondary"
        className="grow"
        isBusy={isPending && variables === 'shareFile'}
        onPress={() => mutate('shareFile')}
      />
      <Button
        label="Save"
        icon={Download}
        variant={isExported ? 'secondary' : 'primary'}
        className="grow"
        isBusy={isPending && variables === 'saveFile'}
        onPress={() => mutate('saveFile')}
      />
    </View>
  );
}

function getCheckLabel(file: BackupFile): string {
  const { damagedPhotoCount, downloadingPhotoCount, missingPhotoCount } = file;
  if (damagedPhotoCount + downloadingPhotoCount + missingPhotoCount > 0) {
    return 'Some photos left out';
  }
  if (file.omittedRecordingCount > 0) return 'Some recordings left out';
  return file.areChecksumsVerified ? 'Checked' : 'Partly checked';
}
