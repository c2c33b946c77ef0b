import { useEffect, useState, type ReactNode } from 'react';
import { ReceiveStart } from '@/components/relatives/ReceiveStart';
import { ReceiveSteps } from '@/components/relatives/ReceiveSteps';
import { SenderStep } from '@/components/relatives/SenderStep';
import { Screen } from '@/components/ui/Screen';
import { senderFormSchema } from '@/domain/relatives/sent-story';
import { useFileCheck } from '@/hooks/use-file-check';
import { useIsSettled } from '@/hooks/use-is-settled';
import { useServices } from '@/hooks/use-services';
import { useTemporaryPath } from '@/hooks/use-temporary-path';
import {
  getPreviewDirectory,
  readReceivedFile,
  type ReceivedFile,
} from '@/lib/relatives/read-received-file';
import type { StackScreenProps } from '@/navigation/routes';

export function ReceiveMomentsScreen({
  route,
}: StackScreenProps<'ReceiveMoments'>): ReactNode {
  const services = useServices();
  const fileCheck = useFileCheck((path, options) =>
    readReceivedFile(services, path, options),
  );
  const { openFile } = fileCheck;
  const fileUrl = route.params?.fileUrl;
  useEffect(() => {
    if (fileUrl !== undefined) openFile(fileUrl);
  }, [fileUrl, openFile]);

  const file = fileCheck.check.data;
  return (
    <Screen>
      {file ? <FileSteps file={file} /> : <ReceiveStart {...fileCheck} />}
    </Screen>
  );
}

function FileSteps({ file }: { file: ReceivedFile }): ReactNode {
  const [senderName, setSenderName] = useState(
    senderFormSchema.safeParse(file.manifest).data?.senderName,
  );
  useTemporaryPath(getPreviewDirectory(file));
  // A second tap on "Continue" would otherwise accept the review unseen.
  const isSettled = useIsSettled(Number(senderName !== undefined));
  return senderName === undefined || !isSettled ? (
    <SenderStep manifest={file.manifest} onSubmit={setSenderName} />
  ) : (
    <ReceiveSteps file={file} senderName={senderName} />
  );
}
