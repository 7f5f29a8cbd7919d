// A progressive JPEG goes over the picture in several scans, and libjpeg keeps every coefficient
// until the last. Reading all scans side by side needs only one row of them, and loses nothing.
import { ScanReader } from './jpeg-scan-reader';
import { MARKERS, readSegments, walkRow } from './jpeg-segments';

const END_OF_BLOCK = 0x00;
const SIXTEEN_ZEROS = 0xf0;
// A symbol and its value take three bytes, and each may need a zero after it.
const MAX_BYTES_PER_COEFFICIENT = 6;

/** A Huffman table in which each symbol is its own 8-bit code. The file is only read once. */
function plainTable(id, symbolCount) {
  const counts = Array.from({ length: 16 }, (_, index) => (index === 7 ? symbolCount : 0));
  return [id, ...counts, ...Array(symbolCount).keys()];
}

function segment(marker, data) {
  const length = data.length + 2;
  return Buffer.from([0xff, marker, length >> 8, length & 0xff, ...data]);
}

class ScanWriter {
  length = 0;
  bits = 0;
  bitCount = 0;

  constructor({ components }) {
    this.parts = components.map((component) => ({ component, lastDc: 0 }));
    const coefficients = components.reduce((sum, { strip }) => sum + strip.length, 0);
    this.bytes = Buffer.alloc(coefficients * MAX_BYTES_PER_COEFFICIENT);
  }

  writeBits(value, count) {
    this.bits = (this.bits << count) | (value & ((1 << count) - 1));
    for (this.bitCount += count; this.bitCount >= 8; this.bitCount -= 8) {
      const byte = (this.bits >> (this.bitCount - 8)) & 0xff;
      this.bytes[this.length++] = byte;
      if (byte === 0xff) this.bytes[this.length++] = 0;
    }
  }

  writeValue(zerosBefore, value) {
    const size = 32 - Math.clz32(Math.abs(value));
    this.writeBits((zerosBefore << 4) | size, 8);
    this.writeBits(value < 0 ? value - 1 : value, size);
  }

  codeBlock(part, block) {
    const { strip } = part.component;
    this.writeValue(0, strip[block] - part.lastDc);
    part.lastDc = strip[block];

    let zeros = 0;
    for (let index = block + 1; index < block + 64; index++) {
      if (strip[index] === 0) zeros += 1;
      else {
        for (; zeros >= 16; zeros -= 16) this.writeBits(SIXTEEN_ZEROS, 8);
        this.writeValue(zeros, strip[index]);
        zeros = 0;
      }
    }
    if (zeros > 0) this.writeBits(END_OF_BLOCK, 8);
  }

  takeBytes() {
    const taken = Buffer.from(this.bytes.subarray(0, this.length));
    this.length = 0;
    return taken;
  }
}

/** Yields the bytes of the same picture, coded in one scan. */
export function* baselineJpeg(jpeg) {
  const { frame, scans, others } = readSegments(jpeg);
  const writer = new ScanWriter(frame);
  const coders = [...scans.map((scan) => new ScanReader(scan)), writer];
  const scanParts = frame.components.flatMap(({ id }) => [id, 0]);

  yield Buffer.concat([
    Buffer.from([0xff, MARKERS.start]),
    ...others,
    segment(MARKERS.sequentialFrame, frame.data),
    segment(MARKERS.huffmanTables, [...plainTable(0, 16), ...plainTable(16, 255)]),
    segment(MARKERS.scan, [frame.components.length, ...scanParts, 0, 63, 0]),
  ]);
  for (let row = 0; row < frame.unitsDown; row++) {
    for (const { strip } of frame.components) strip.fill(0);
    for (const coder of coders) walkRow(frame, row, coder.parts, coder);
    yield writer.takeBytes();
  }
  // Ones fill the last byte.
  writer.writeBits(0xff, 7);
  yield Buffer.concat([writer.takeBytes(), Buffer.from([0xff, MARKERS.end])]);
}
