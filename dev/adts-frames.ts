/** One frame of 1,024 samples at 44.1 kHz. */
const ADTS_FRAME_MS = 1_024_000 / 44_100;
/** The frame size of 64 kbit/s. */
const FRAME_BYTE_COUNT = 186;
/** AAC-LC, 44.1 kHz, mono, with a frame length of FRAME_BYTE_COUNT. */
const HEADER = [0xff, 0xf1, 0x50, 0x40, 0x17, 0x5f, 0xfc];

/** Builds an ADTS stream with the recorder's headers and bit rate. The payload is not decodable. */
export function buildAdtsFrames(durationMs: number): Uint8Array {
  const bytes = new Uint8Array(
    Math.round(durationMs / ADTS_FRAME_MS) * FRAME_BYTE_COUNT,
  );
  for (let offset = 0; offset < bytes.length; offset += FRAME_BYTE_COUNT) {
    bytes.set(HEADER, offset);
  }
  return bytes;
}
