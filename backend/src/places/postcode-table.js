import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { distanceKm } from '@storage/rules';
import { StartupError } from '../startup-error';

const ROWS_PER_BLOCK = 10_000;
// GeoNames' columns: country, code, place, three regions with their codes, latitude, longitude.
const ROW = /^\uFEFF?([A-Z]{2})\t([^\t]+)\t([^\t]*)\t(?:[^\t]*\t){6}(-?[\d.]*)\t(-?[\d.]*)(?:\t|$)/;

// France adds words to the codes of large customers: "75008 CEDEX 08".
const compact = (code) => code.toLowerCase().replace(/ cedex.*|[^a-z\d]/g, '');
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

async function* rowsOf(path) {
  let number = 0;
  for await (const line of createInterface({ input: createReadStream(path) })) {
    number += 1;
    const [, country, code, name, lat, lon] = ROW.exec(line) ?? [];
    if (!country && line.trim())
      throw new Error(`Line ${number} is not a GeoNames postal code row`);
    if (lat && lon) yield `${compact(code)}\t${country}\t${name}\t${lat}\t${lon}`;
  }
}

function* rowsWithCode(block, code) {
  const opening = `\n${code}\t`;
  for (let at = block.indexOf(opening); at >= 0; at = block.indexOf(opening, at + 1)) {
    const row = block.toString('utf8', at + 1, block.indexOf('\n', at + 1));
    const [, country, name, lat, lon] = row.split('\t');
    yield { country, name, lat: Number(lat), lon: Number(lon) };
  }
}

/**
 * The operator's postcode files. Rows stay as text, about 40 bytes each, and are searched in place:
 * a Map of objects would take ten times the memory.
 */
export class PostcodeTable {
  static async of(paths) {
    const blocks = [];
    const rows = [];
    const closeBlock = () => blocks.push(Buffer.from(`\n${rows.splice(0).join('\n')}\n`));
    for (const path of paths) {
      try {
        for await (const row of rowsOf(path)) if (rows.push(row) === ROWS_PER_BLOCK) closeBlock();
      } catch (error) {
        throw new StartupError(`POSTCODE_FILES: can't read ${path}. ${error.message}`);
      }
    }
    closeBlock();
    return new PostcodeTable(blocks);
  }

  constructor(blocks) {
    this.blocks = blocks;
  }

  /** The code's area in each country that has it: { code, country, names, lat, lon, radiusKm }. */
  find(code) {
    const found = this.blocks.flatMap((block) => [...rowsWithCode(block, code)]);
    return [...new Set(found.map(({ country }) => country))].map((country) => {
      const rows = found.filter((row) => row.country === country);
      const point = {
        lat: mean(rows.map(({ lat }) => lat)),
        lon: mean(rows.map(({ lon }) => lon)),
      };
      const radiusKm = Math.ceil(1 + Math.max(...rows.map((row) => distanceKm(row, point))));
      return { code, country, names: rows.map(({ name }) => name), ...point, radiusKm };
    });
  }
}
