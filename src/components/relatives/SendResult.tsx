import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '@/domain/byte-count';
import { formatAttachmentCounts } from '@/domain/relatives/receive-text';
import { formatCount } from '@/domain/text';
import { useExportBackup } from '@/hooks/backup/use-create-backup';
import type { BackupFile } from '@/lib/backup/create-backup';
import { StorySummaryCard } from '../backup/StorySummaryCard';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';

/** The usual limit of an email is 25 MB, after base64 has added a third. */
const MAX_EMAIL_BYTE_COUNT = 18_000_000;

export function SendResult({ file }: { file: BackupFile }): ReactNode {
  const navigation = useNavigation();
  const [isSent, setIsSent] = useState(false);
  const { mutate, isPending } = useExportBackup(file, () => setIsSent(true));
  const { privateMomentCount } = file.counts;
  const omittedText = formatAttachmentCounts(
    file.damagedPhotoCount +
      file.downloadingPhotoCount +
      file.missingPhotoCount,
    file.omittedRecordingCount,
  );

  return (
    <>
      <ScreenBody>
        <View aria-live="polite">
          <StepIntro
            icon={isSent ? CircleCheck : Package}
            title={isSent ? 'On its way' : 'Ready to send'}
            message="Your relative saves the file, then chooses “From a relative” in Heartwood. Without the app, they unzip it and open “index.html”."
          />
        </View>
        <StorySummaryCard
          name={file.title}
          subtitle={formatByteCount(file.byteCount)}
          counts={file.counts}
        />
        {privateMomentCount > 0 && (
          <Callout
            icon={Lock}
            title={`Includes ${formatCount(privateMomentCount, 'Private moment')}`}
            message="Anyone who has the file can read everything in it."
          />
        )}
        {file.byteCount > MAX_EMAIL_BYTE_COUNT && (
          <Callout
            icon={MailWarning}
            title="Too large for most email"
            message="Send it with a messaging app, or send fewer moments at a time."
          />
        )}
        {omittedText !== '' && (
          <Callout
            isWarning
            icon={ImageOff}
            title={`${omittedText} left out`}
            message="Only what is on this phone and undamaged can be sent. The words are all there."
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isSent ? 'Send to someone else' : 'Send'}
          icon={Share}
          variant={isSent ? 'secondary' : 'primary'}
          isBusy={isPending}
          onPress={() => mutate('shareFile')}
        />
        {isSent && <Button label="Done" onPress={() => navigation.goBack()} />}
      </ScreenFooter>
    </>
  );
}
