/** Holds the decoded form of only those files that the last call named. */
export class DecodedFiles<Decoded> {
  private readonly decodedByPath = new Map<string, Decoded>();

  constructor(
    private readonly decodeFile: (path: string) => Promise<Decoded>,
    private readonly releaseFile?: (decoded: Decoded) => void,
  ) {}

  async loadOnly<Item extends { path: string }>(
    items: Item[],
  ): Promise<[Item, Decoded][]> {
    for (const [path, decoded] of this.decodedByPath) {
      if (items.some(item => item.path === path)) continue;
      this.releaseFile?.(decoded);
      this.decodedByPath.delete(path);
    }
    const pairs: [Item, Decoded][] = [];
    for (const item of items) {
      const decoded =
        this.decodedByPath.get(item.path) ?? (await this.decodeFile(item.path));
      this.decodedByPath.set(item.path, decoded);
      pairs.push([item, decoded]);
    }
    return pairs;
  }
}
