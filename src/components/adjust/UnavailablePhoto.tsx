import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from '../ui/Screen';

const CONTENT_BY_STATUS = {
  downloading: {
    icon: CloudDownload,
    title: 'Still downloading',
    message:
      'The full-size photo is on its way from your cloud, and will open here when it arrives.',
  },
  missing: {
    icon: ImageOff,
    title: 'The original isn’t here',
    message:
      'This phone doesn’t have the full-size photo. Try the phone it was added on, or add it again.',
  },
};

/** Replaces a tool whose full-size photo is not on this device. */
export function UnavailablePhoto({
  status,
  children,
}: {
  status: keyof typeof CONTENT_BY_STATUS;
  /** The actions that need no file. */
  children?: ReactNode;
}): ReactNode {
  return (
    <ScreenBody>
      <EmptyState {...CONTENT_BY_STATUS[status]}>{children}</EmptyState>
    </ScreenBody>
  );
}
