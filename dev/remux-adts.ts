import {
  ADTS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type InputAudioTrack,
} from 'mediabunny';

/** Joins ADTS files into one M4A without re-encoding, as the phone's AudioProcessor does. */
export async function remuxAdts(segments: Uint8Array[]): Promise<Uint8Array> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  let timestamp = 0;
  for (const bytes of segments) {
    const track = await openAudioTrack(bytes);
    const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
    for await (const packet of new EncodedPacketSink(track).packets()) {
      await source.add(packet.clone({ timestamp }), { decoderConfig });
      timestamp += packet.duration;
    }
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? []);
}

export async function readAudioDurationMs(bytes: Uint8Array): Promise<number> {
  return (await (await openAudioTrack(bytes)).computeDuration()) * 1000;
}

async function openAudioTrack(bytes: Uint8Array): Promise<InputAudioTrack> {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: [MP4, ADTS],
  });
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Error('the file has no audio track');
  return track;
}
