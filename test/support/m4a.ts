function buildBox(type: string, ...parts: (Uint8Array | string)[]) {
  const content = Buffer.concat(parts.map(part => Buffer.from(part)));
  const size = Buffer.alloc(4);
  size.writeUInt32BE(content.length + 8);
  return Buffer.concat([size, Buffer.from(type), content]);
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
        buildBox('trak', buildBox('udta', tag), buildBox('mdia')),
        buildBox('meta', tag),
        buildBox('udta', buildBox('meta', tag)),
      ),
      buildBox('uuid', tag),
    ]),
  );
}
