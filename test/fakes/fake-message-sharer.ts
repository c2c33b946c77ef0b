import type { MessageSharer } from '@/services/message-sharer';

export class FakeMessageSharer implements MessageSharer {
  sharedMessages: string[] = [];

  async shareMessage(message: string) {
    this.sharedMessages.push(message);
  }
}
