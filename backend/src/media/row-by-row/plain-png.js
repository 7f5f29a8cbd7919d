// An interlaced PNG holds seven smaller pictures, one after the other. The last is every odd row
// at full width, so under a header of its own it is a plain PNG of half the height.
// Filters work byte by byte, so 16 bits become 8 by leaving out every low byte.
import { pipeline } from 'node:stream';
import { crc32, createDeflate, createInflate } from 'node:zlib';

const SIGNATURE_BYTES = 8;
// Offsets in the header.
const [HEIGHT, DEPTH, COLOUR_TYPE, INTERLACE] = [4, 8, 9, 12];
// The palette, its transparency, the colour profile and the orientation.
const KEPT_CHUNKS = ['PLTE', 'tRNS', 'iCCP', 'eXIf'];
const CHANNELS_BY_COLOUR_TYPE = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };

/** Adam7: [left, top, step across, step down]. */
const PASSES = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

function* chunksOf(png) {
  for (let at = SIGNATURE_BYTES, type; type !== 'IEND';) {
    const end = at + 12 + png.readUInt32BE(at);
    type = png.toString('latin1', at + 4, at + 8);
    yield { type, whole: png.subarray(at, end), data: png.subarray(at + 8, end - 4) };
    at = end;
  }
}

function* compressedRowsOf(png) {
  for (const { type, data } of chunksOf(png)) if (type === 'IDAT') yield data;
}

function chunk(type, data) {
  const whole = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  whole.writeUInt32BE(data.length);
  whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
  return whole;
}

/** Each row is a byte that names its filter, and then its pixels. */
function passesOf(header) {
  const [width, height] = [header.readUInt32BE(0), header.readUInt32BE(HEIGHT)];
  const bitsPerPixel = header[DEPTH] * CHANNELS_BY_COLOUR_TYPE[header[COLOUR_TYPE]];
  return (header[INTERLACE] ? PASSES : [[0, 0, 1, 1]]).map(([left, top, across, down]) => ({
    rows: Math.ceil((height - top) / down),
    rowBytes: 1 + Math.ceil((Math.ceil((width - left) / across) * bitsPerPixel) / 8),
  }));
}

/** `piece` starts at `column` of a row. It is packed in place. */
function withoutLowBytes(piece, column, rowBytes) {
  let length = 0;
  for (let index = 0, at = column; index < piece.length; index++) {
    if (at === 0 || at & 1) piece[length++] = piece[index];
    if (++at === rowBytes) at = 0;
  }
  return piece.subarray(0, length);
}

async function* lastPassOf(header, pieces) {
  const passes = passesOf(header);
  const { rows, rowBytes } = passes.at(-1);
  const end = rows * rowBytes;
  let at = end - passes.reduce((sum, pass) => sum + pass.rows * pass.rowBytes, 0);
  for await (const piece of pieces) {
    if (at >= end) throw new Error('More rows than the header says');
    const wanted = piece.subarray(Math.max(0, -at), end - at);
    const column = Math.max(0, at) % rowBytes;
    at += piece.length;
    if (at > 0) yield header[DEPTH] === 16 ? withoutLowBytes(wanted, column, rowBytes) : wanted;
  }
}

/** Yields the bytes of a PNG that is not interlaced and has at most 8 bits. */
export async function* plainPng(png) {
  const [{ data: header }] = chunksOf(png);
  const plainHeader = Buffer.from(header);
  plainHeader.writeUInt32BE(passesOf(header).at(-1).rows, HEIGHT);
  plainHeader[DEPTH] = Math.min(header[DEPTH], 8);
  plainHeader[INTERLACE] = 0;

  yield png.subarray(0, SIGNATURE_BYTES);
  yield chunk('IHDR', plainHeader);
  for (const { type, whole } of chunksOf(png)) if (KEPT_CHUNKS.includes(type)) yield whole;
  const rows = pipeline(
    compressedRowsOf(png),
    createInflate({ chunkSize: 64 * 1024 }),
    (pieces) => lastPassOf(header, pieces),
    createDeflate({ level: 1 }),
    // A failure anywhere in the line is thrown by the loop below.
    () => {},
  );
  for await (const data of rows) yield chunk('IDAT', data);
  yield chunk('IEND', Buffer.alloc(0));
}
