import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isFileUrl, useOpenedUrlStore } from '@/stores/opened-url-store';
import { Callout } from '../ui/Callout';

/** For a file that opened the app before there is a story to add it to. */
export function OpenedFileCallout(): ReactNode {
  const url = useOpenedUrlStore(state => state.url);
  if (url === null || !isFileUrl(url)) return null;
  return (
    <View className="mb-3">
      <Callout
        icon={MailOpen}
        message="Your relative’s file is waiting. Start your story, and it opens next."
      />
    </View>
  );
}
