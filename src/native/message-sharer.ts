import Share from 'react-native-share';
import type { MessageSharer } from '@/services/message-sharer';

export const messageSharer: MessageSharer = {
  async shareMessage(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
