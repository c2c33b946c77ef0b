import type { LinkSource } from '@/services/link-source';

export class FakeLinkSource implements LinkSource {
  launchUrl?: string;
  private listener?: (url: string) => void;

  subscribe(listener: (url: string) => void) {
    this.listener = listener;
    if (this.launchUrl) listener(this.launchUrl);
    this.launchUrl = undefined;
    return () => {
      this.listener = undefined;
    };
  }

  openUrl(url: string) {
    this.listener?.(url);
  }
}
