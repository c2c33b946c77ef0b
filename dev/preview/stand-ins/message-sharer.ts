import type { MessageSharer } from '@/services/message-sharer';

export const browserMessageSharer: MessageSharer = {
  shareMessage: message => {
    window.alert(`On a phone, this opens the share sheet with:\n\n${message}`);
    return Promise.resolve();
  },
};
