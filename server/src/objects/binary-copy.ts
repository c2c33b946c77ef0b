// One object_chunks row in the binary format of PostgreSQL's COPY. A query would
// send its content as hexadecimal text, and copy it several times in each direction.
// https://www.postgresql.org/docs/current/sql-copy.html
import { getByteLength, sliceBuffers } from '../common/buffer-lists';

/** The signature, then no flags and no header extension. */
const FILE_HEADER = Buffer.concat([
  Buffer.from('PGCOPY\n\xff\r\n\0', 'latin1'),
  Buffer.alloc(8),
]);
const FILE_TRAILER = Buffer.of(0xff, 0xff);
const FIELD_COUNT_BYTES = 2;
const FIELD_LENGTH_BYTES = 4;
const FIELD_COUNT = 3;
const BIGINT_BYTES = 8;
const INTEGER_BYTES = 4;
/** Everything in a row before its content's bytes. */
const ROW_START_BYTES =
  FIELD_COUNT_BYTES +
  FIELD_COUNT * FIELD_LENGTH_BYTES +
  BIGINT_BYTES +
  INTEGER_BYTES;

/** The row is the field count, then each field's length and value. */
export function encodeChunkRow(
  objectId: number,
  byteOffset: number,
  content: Buffer[],
): Buffer[] {
  const rowStart = Buffer.alloc(ROW_START_BYTES);
  let offset = rowStart.writeInt16BE(FIELD_COUNT);
  offset = rowStart.writeInt32BE(BIGINT_BYTES, offset);
  offset = rowStart.writeBigInt64BE(BigInt(objectId), offset);
  offset = rowStart.writeInt32BE(INTEGER_BYTES, offset);
  offset = rowStart.writeInt32BE(byteOffset, offset);
  rowStart.writeInt32BE(getByteLength(content), offset);
  return [FILE_HEADER, rowStart, ...content, FILE_TRAILER];
}

/** `output` holds at most one row, of one field. Returns no buffer when it holds none. */
export function decodeSingleField(output: Buffer[]): Buffer[] {
  return sliceBuffers(
    output,
    FILE_HEADER.length + FIELD_COUNT_BYTES + FIELD_LENGTH_BYTES,
    getByteLength(output) - FILE_TRAILER.length,
  );
}
