function buildBox(type: string, ...parts: (Uint8Array | string)[]) {
  const content = Buffer.concat(parts.map(part => Buffer.from(part)));
  const size = Buffer.alloc(4);
  size.writeUInt32BE(content.length + 8);
  return Buffer.concat([size, Buffer.from(type), content]);
}

function buildTrack(
  handlerType: string,
  chunkOffsets: number[],
  ...otherBoxes: Uint8Array[]
) {
  const table = Buffer.alloc(8 + chunkOffsets.length * 4);
  table.writeUInt32BE(chunkOffsets.length, 4);
  chunkOffsets.forEach((offset, index) =>
    table.writeUInt32BE(offset, 8 + index * 4),
  );
  return buildBox(
    'trak',
    ...otherBoxes,
    buildBox(
      'mdia',
      buildBox('hdlr', new Uint8Array(8), handlerType),
      buildBox('minf', buildBox('stbl', buildBox('stco', table))),
    ),
  );
}

/** An M4A whose audio chunks "first" and "second" are each followed by a text track's chunk. */
export function buildChapteredM4a(
  chapter: string,
  { isFragmented = false } = {},
) {
  const chunks = ['first', chapter, 'second', chapter];
  const fileType = buildBox('ftyp', 'M4A ');
  const getOffset = (index: number) =>
    fileType.length + 8 + chunks.slice(0, index).join('').length;
  return new Uint8Array(
    Buffer.concat([
      fileType,
      buildBox('mdat', ...chunks),
      buildBox(
        'moov',
        buildTrack('soun', [0, 2].map(getOffset)),
        buildTrack('text', [1, 3].map(getOffset), buildBox('udta', chapter)),
      ),
      ...(isFragmented ? [buildBox('moof')] : []),
    ]),
  );
}

/** The boxes of an M4A, with `tag` wherever one holds metadata and `samples` as its audio. */
export function buildTaggedM4a({ samples = 'samples', tag = 'tag' } = {}) {
  const versionAndFlags = new Uint8Array(4);
  const times = tag.padEnd(8).slice(0, 8);
  return new Uint8Array(
    Buffer.concat([
      buildBox('ftyp', 'M4A '),
      buildBox('free', tag),
      buildBox('mdat', samples),
      buildBox(
        'moov',
        buildBox('mvhd', versionAndFlags, times, 'duration'),
        buildTrack('soun', [], buildBox('udta', tag)),
        buildBox('meta', tag),
        buildBox('udta', buildBox('meta', tag)),
      ),
      buildBox('uuid', tag),
    ]),
  );
}
