import { isRestart } from './jpeg-segments';

/**
 * Adds what one scan says about a block to that block's coefficients, as in annex G of ITU-T T.81.
 * A scan covers the coefficients `first` to `last`, down to `bit`. A refinement adds just that bit.
 */
export class ScanReader {
  at = 0;
  byte = 0;
  bitsLeft = 0;
  unitsRead = 0;
  /** Blocks, from this one on, to which the scan adds no new coefficient. */
  emptyBlocks = 0;

  constructor(scan) {
    Object.assign(this, scan);
  }

  readBit() {
    if (this.bitsLeft === 0) {
      if (this.at >= this.bytes.length) throw new Error('The scan ends early');
      this.byte = this.bytes[this.at];
      // A zero follows each 0xff, to tell it from a marker.
      this.at += this.byte === 0xff ? 2 : 1;
      this.bitsLeft = 8;
    }
    return (this.byte >> --this.bitsLeft) & 1;
  }

  readBits(count) {
    let value = 0;
    for (let index = 0; index < count; index++) value = (value << 1) | this.readBit();
    return value;
  }

  readSigned(size) {
    const value = this.readBits(size);
    return size === 0 || value >> (size - 1) ? value : value + 1 - (1 << size);
  }

  readSymbol({ counts, symbols }) {
    for (let length = 0, rank = 0, shorter = 0; length < 16; length++) {
      rank = (rank << 1) | this.readBit();
      if (rank < counts[length]) return symbols[shorter + rank];
      rank -= counts[length];
      shorter += counts[length];
    }
    throw new Error('Unknown Huffman code');
  }

  startUnit() {
    if (this.restartInterval > 0 && this.unitsRead === this.restartInterval) {
      if (!isRestart(this.bytes[this.at + 1])) throw new Error('No restart marker');
      Object.assign(this, { at: this.at + 2, bitsLeft: 0, unitsRead: 0, emptyBlocks: 0 });
      for (const part of this.parts) part.lastDc = 0;
    }
    this.unitsRead += 1;
  }

  codeBlock(part, block) {
    const { strip } = part.component;
    if (this.first === 0 && this.isRefinement) strip[block] |= this.readBit() * this.bit;
    else if (this.first === 0) {
      part.lastDc += this.readSigned(this.readSymbol(part.dcTable));
      strip[block] = part.lastDc * this.bit;
    }
    if (this.last === 0) return;

    const [from, to] = [block + Math.max(this.first, 1), block + this.last];
    const rest = this.emptyBlocks > 0 ? from : this.readCoefficients(part.acTable, strip, from, to);
    if (this.emptyBlocks === 0) return;
    this.skipZeros(64, strip, rest, to);
    this.emptyBlocks -= 1;
  }

  /** Reads up to `to`, or to a run of empty blocks. Returns how far it got. */
  readCoefficients(table, strip, from, to) {
    let index = from;
    for (; index <= to; index++) {
      const symbol = this.readSymbol(table);
      const [zeros, size] = [symbol >> 4, symbol & 15];
      if (size === 0 && zeros < 15) {
        this.emptyBlocks = (1 << zeros) + this.readBits(zeros);
        break;
      }
      const value = this.readSigned(size) * this.bit;
      index = this.skipZeros(zeros, strip, index, to);
      if (index <= to) strip[index] = value;
    }
    return index;
  }

  /** A refinement has one more bit for each coefficient on the way that is not zero. */
  skipZeros(count, strip, from, to) {
    if (!this.isRefinement) return from + count;
    let index = from;
    for (let left = count; index <= to && (strip[index] !== 0 || left-- > 0); index++) {
      if (strip[index] !== 0 && this.readBit()) strip[index] += Math.sign(strip[index]) * this.bit;
    }
    return index;
  }
}
