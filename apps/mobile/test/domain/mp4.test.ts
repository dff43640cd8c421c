import { parseMp4DurationSec } from '../../src/domain/mp4';
import { FINISHED_RECORDING } from '../support/finishedRecording';

const finishedFile = Buffer.from(FINISHED_RECORDING, 'latin1');
const movieOffset = finishedFile.indexOf('moov') - 4;

function buildBox(type: string, content: Buffer): Buffer {
  const header = Buffer.from(`\0\0\0\0${type}`);
  header.writeUInt32BE(header.length + content.length);
  return Buffer.concat([header, content]);
}

test('reads the duration of a finished file', () => {
  expect(parseMp4DurationSec(finishedFile)).toBe(2);
});

test('skips an audio box that has a 64-bit size', () => {
  const audioBox = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x15audio');

  expect(parseMp4DurationSec(Buffer.concat([audioBox, finishedFile.subarray(movieOffset)]))).toBe(
    2,
  );
});

test('reads a movie header with 64-bit times', () => {
  const header = Buffer.alloc(112);
  header.writeUInt8(1);
  header.writeUInt32BE(1000, 20);
  header.writeUInt32BE(14_300, 28);

  expect(parseMp4DurationSec(buildBox('moov', buildBox('mvhd', header)))).toBe(14);
});

test.each([
  ['is empty', Buffer.alloc(0)],
  ['holds only zeros', Buffer.alloc(64)],
  ['ends before its moov box', finishedFile.subarray(0, movieOffset)],
  ['has a truncated movie header', buildBox('moov', buildBox('mvhd', Buffer.alloc(8)))],
  ['ends inside its moov box', finishedFile.subarray(0, -1)],
])('returns null for a file that %s', (_, bytes) => {
  expect(parseMp4DurationSec(bytes)).toBeNull();
});
