const BOX_HEADER_SIZE = 8;
/** A `size` field with this value is followed by the 64-bit size. */
const LARGE_SIZE_MARKER = 1;
const MIN_MOVIE_HEADER_SIZE = 100;

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Returns the content of the first complete box of `type` among the boxes that fill `bytes`. */
function findBox(bytes: Uint8Array, type: string): Uint8Array | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  while (offset + 2 * BOX_HEADER_SIZE <= bytes.length) {
    const isLarge = view.getUint32(offset) === LARGE_SIZE_MARKER;
    const size = isLarge ? readUint64(view, offset + BOX_HEADER_SIZE) : view.getUint32(offset);
    if (size < BOX_HEADER_SIZE || offset + size > bytes.length) {
      return null;
    }
    if (String.fromCharCode(...bytes.subarray(offset + 4, offset + BOX_HEADER_SIZE)) === type) {
      return bytes.subarray(offset + (isLarge ? 2 : 1) * BOX_HEADER_SIZE, offset + size);
    }
    offset += size;
  }
  return null;
}

/**
 * Returns the duration in the movie header (ISO/IEC 14496-12), in whole seconds. Returns null for a
 * file without a complete `moov` box, which a recorder writes when it stops.
 */
export function parseMp4DurationSec(bytes: Uint8Array): number | null {
  const movie = findBox(bytes, 'moov');
  const header = movie && findBox(movie, 'mvhd');
  if (header === null || header.length < MIN_MOVIE_HEADER_SIZE) {
    return null;
  }
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const has64BitTimes = view.getUint8(0) === 1;
  const timescale = view.getUint32(has64BitTimes ? 20 : 12);
  const duration = has64BitTimes ? readUint64(view, 24) : view.getUint32(16);
  return timescale === 0 ? 0 : Math.floor(duration / timescale);
}
