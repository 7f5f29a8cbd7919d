import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { distanceKm, pointChecks } from '@storage/rules';
import { StartupError } from '../startup-error';
import { readPostcode } from './postcode-forms';

const ROWS_PER_BLOCK = 10_000;
// GeoNames' columns: country, code, place, three regions with their codes, latitude, longitude.
const LATITUDE_COLUMN = 9;

// France adds words to the codes of large customers: "75008 CEDEX 08".
const compact = (code) => code.toLowerCase().replace(/ cedex.*|[^a-z\d]/g, '');
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

// A spreadsheet quotes cells, may write decimal commas, and drops a number's leading zeros.
const cellsOf = (line) => line.split('\t').map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
const degreesIn = (cell) => Number(cell.replace(',', '.'));

function withLeadingZeros(code, country) {
  if (!/^\d+$/.test(code)) return code;
  const fits = (each) => readPostcode(each).some(({ countries }) => countries.includes(country));
  return [code, `0${code}`, `00${code}`].find(fits) ?? code;
}

/** The row as it is kept, or nothing for an empty line and for a code that has no point. */
function readRow(line, number) {
  const cells = cellsOf(line);
  if (!cells.some(Boolean)) return undefined;
  const [country, code, name] = cells;
  const point = cells.slice(LATITUDE_COLUMN, LATITUDE_COLUMN + 2);
  const refusal = (why) => new Error(`Line ${number} is not a GeoNames postal code row: ${why}`);
  if (point.length < 2) throw refusal('it needs 11 columns, with tabs between them');
  if (!/^[A-Z]{2}$/.test(country)) throw refusal('it must start with a country code, such as DE');
  if (!point.every(Boolean)) return undefined;
  const [lat, lon] = point.map(degreesIn);
  if (pointChecks.lat(lat) || pointChecks.lon(lon)) {
    throw refusal('columns 10 and 11 must be a latitude and a longitude');
  }
  return [withLeadingZeros(compact(code), country), country, name, lat, lon].join('\t');
}

async function* rowsOf(path) {
  const utf8 = new TextDecoder('utf-8', { fatal: true });
  const input = createReadStream(path).map((bytes) => utf8.decode(bytes, { stream: true }));
  let number = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    number += 1;
    const row = readRow(line, number);
    if (row) yield row;
  }
  if (number === 0) throw new Error('It is empty');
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
