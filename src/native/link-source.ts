import { Linking } from 'react-native';
import type { LinkSource } from '@/services/link-source';

/** Listens from the start, because a URL can arrive before the navigator exists. */
export function createLinkSource(): LinkSource {
  let listener: ((url: string) => void) | undefined;
  let pendingUrl: string | null = null;

  function deliverUrl(url: string | null): void {
    pendingUrl = url ?? pendingUrl;
    if (!listener || pendingUrl === null) return;
    listener(pendingUrl);
    pendingUrl = null;
  }

  Linking.getInitialURL().then(deliverUrl).catch(console.error);
  Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  return {
    subscribe: newListener => {
      listener = newListener;
      deliverUrl(null);
      return () => {
        listener = undefined;
      };
    },
  };
}
