import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { formatCount } from '@/domain/text';
import type { BackupFile } from '@/lib/backup/create-backup';
import { Callout } from '../ui/Callout';

export function BackupNotes({ file }: { file: BackupFile }): ReactNode {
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
          message="This phone had no space to check the photos in the file. Keep any older backups too."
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
          message="To keep your whole story safe, make a full backup as well."
        />
      )}
    </>
  );
}
