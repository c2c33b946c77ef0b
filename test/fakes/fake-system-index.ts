import type { SystemIndex, SystemIndexItem } from '@/services/search';

export class FakeSystemIndex implements SystemIndex {
  readonly items = new Map<string, SystemIndexItem>();
  /** Every item that was ever sent, in order. */
  readonly sentItems: SystemIndexItem[] = [];
  isSupported = true;

  async isAvailable() {
    return this.isSupported;
  }

  async upsertItems(items: SystemIndexItem[]) {
    this.sentItems.push(...items);
    for (const item of items) this.items.set(item.id, item);
  }

  async removeItems(ids: string[]) {
    for (const id of ids) this.items.delete(id);
  }

  async clearIndex() {
    this.items.clear();
  }

  listTitles() {
    return [...this.items.values()].map(item => item.title).sort();
  }
}
