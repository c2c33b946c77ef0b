import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from '../ui/Screen';

/** Takes the place of a tool whose full-size photo is not on this device. */
export function UnavailablePhoto({
  status,
  children,
}: {
  status: 'downloading' | 'missing';
  /** What can be done during the download. */
  children?: ReactNode;
}): ReactNode {
  return (
    <ScreenBody>
      {status === 'downloading' ? (
        <EmptyState
          icon={CloudDownload}
          title="Still downloading"
          message="The full-size photo is on its way from your cloud, and will open here when it arrives."
        >
          {children}
        </EmptyState>
      ) : (
        <EmptyState
          icon={ImageOff}
          title="The original isn’t here"
          message="This phone doesn’t have the full-size photo. Try the phone it was added on, or add it again."
        />
      )}
    </ScreenBody>
  );
}
