import { fstatSync, readSync } from 'node:fs';

const WIDEST_NUMBER_BYTES = 8;

/**
 * A read-only Buffer whose bytes stay in an open file. mmdb-lib wants its database as one Buffer,
 * which would be 130 MB for the two files, yet a look-up reads only a few hundred bytes of it.
 */
export function bytesOfFile(descriptor) {
  const { size } = fstatSync(descriptor);
  const read = (position, length) => {
    const bytes = Buffer.alloc(length);
    readSync(descriptor, bytes, 0, length, position);
    return bytes;
  };
  return new Proxy(Buffer.alloc(0), {
    get(_, name) {
      if (name === 'length') return size;
      if (name === 'toString') {
        return (encoding, start, end) => read(start, end - start).toString(encoding);
      }
      if (name.startsWith('read')) {
        return (position, ...rest) => read(position, WIDEST_NUMBER_BYTES)[name](0, ...rest);
      }
      return read(Number(name), 1)[0];
    },
  });
}
