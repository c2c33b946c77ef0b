import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '@/domain/byte-count';
import { formatCount, joinDetails } from '@/domain/text';
import { useExportBackup } from '@/hooks/backup/use-create-backup';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import type { BackupFile } from '@/lib/backup/create-backup';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';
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
  const { mutate, isPending, variables } = useExportBackup(file, () =>
    setIsExported(true),
  );
  useConfirmLeave(!isExported, undefined, LEAVE_QUESTION);
  const noun = file.isFamilyCopy ? 'family copy' : 'backup';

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
      </ScreenBody>
      <ScreenFooter>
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
        {isExported && (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </ScreenFooter>
    </>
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

function BackupNotes({ file }: { file: BackupFile }): ReactNode {
  const {
    counts,
    downloadingPhotoCount,
    missingPhotoCount,
    damagedPhotoCount,
  } = file;
  return (
    <>
      {downloadingPhotoCount > 0 && (
        <Callout
          icon={CloudDownload}
          title={`${formatCount(downloadingPhotoCount, 'photo is', 'photos are')} still downloading`}
          message="Only photos on this phone are in the file. Make another once your cloud has finished."
        />
      )}
      {missingPhotoCount > 0 && (
        <Callout
          isWarning
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, 'photo is', 'photos are')} missing`}
          message="Only photos on this phone are in the file, so keep any older backups too."
        />
      )}
      {damagedPhotoCount > 0 && (
        <Callout
          isWarning
          icon={FileExclamationPoint}
          title={`${formatCount(damagedPhotoCount, 'photo is', 'photos are')} damaged`}
          message="Only undamaged photos are in the file, so keep any older backups too."
        />
      )}
      {file.omittedRecordingCount > 0 && (
        <Callout
          isWarning
          icon={MicOff}
          title={`${formatCount(file.omittedRecordingCount, 'recording isn’t', 'recordings aren’t')} in the file`}
          message="Only undamaged recordings on this phone are in the file. The written words are all there. Keep any older backups too."
        />
      )}
      {!file.areChecksumsVerified && (
        <Callout
          icon={HardDrive}
          title="Only partly checked"
          message="This phone had no room to check the photos in the file. Keep any older backups too."
        />
      )}
      {counts.privateMomentCount > 0 && (
        <Callout
          icon={Lock}
          title={`Includes ${formatCount(counts.privateMomentCount, 'Private moment')}`}
          message="To give your story to someone else, make a family copy instead."
        />
      )}
      {file.isFamilyCopy && (
        <Callout
          icon={Lock}
          title="No Private moments"
          message="For your own safekeeping, make a full backup as well."
        />
      )}
    </>
  );
}
