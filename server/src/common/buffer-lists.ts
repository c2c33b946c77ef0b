// Object bytes stay in the buffers in which they arrived. Concatenating them
// doubles the allocation, and with it the number of full garbage collections.

export function getByteLength(buffers: Buffer[]): number {
  return buffers.reduce((total, buffer) => total + buffer.length, 0);
}

/** Like `Buffer.concat(buffers).subarray(start, end)`, without copying. */
export function sliceBuffers(
  buffers: Buffer[],
  start: number,
  end: number,
): Buffer[] {
  const slices = [];
  let offset = 0;
  for (const buffer of buffers) {
    slices.push(
      buffer.subarray(Math.max(start - offset, 0), Math.max(end - offset, 0)),
    );
    offset += buffer.length;
  }
  return slices.filter(slice => slice.length > 0);
}
