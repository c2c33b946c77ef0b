import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Network from 'lucide-react-native/icons/network';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { formatCount } from '@/domain/text';
import type { Backup } from '@/lib/backup/read-backup';
import { Callout } from '../ui/Callout';

export function RestoreNotes({ backup }: { backup: Backup }): ReactNode {
  const { manifest, missingPhotoCount, damagedPhotoCount, repairs } = backup;
  return (
    <>
      {manifest.isFamilyCopy && (
        <Callout
          icon={Users}
          title="This is a family copy"
          message="It holds only what was shared, so it becomes a new story and replaces nothing."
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
