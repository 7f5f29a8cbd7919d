import { createInterface } from 'node:readline';

// Control characters and direction overrides, with which users' text could rewrite the screen.
const UNSAFE = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;

/** Any value as one line of inert text. */
export const plain = (value) =>
  String(Array.isArray(value) ? value.join(', ') : (value ?? '-')).replace(UNSAFE, (character) =>
    /\s/.test(character) ? ' ' : '\ufffd',
  );

export const printLine = (text = '') => console.log(plain(text));

function printColumns(rows) {
  const cells = rows.map((row) => row.map(plain));
  const widthOf = (column) =>
    cells.reduce((widest, row) => Math.max(widest, row[column].length), 0);
  const widths = cells[0].map((_cell, column) => widthOf(column));
  for (const row of cells) {
    console.log(
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    );
  }
}

/** `{ label: value }`, one to a line. */
export const printFields = (fields) => printColumns(Object.entries(fields));

/** A list of `{ heading: value }`, one to a line. */
export function printTable(rows, whenEmpty = 'Nothing found.') {
  if (rows.length === 0) printLine(whenEmpty);
  else printColumns([Object.keys(rows[0]), ...rows.map(Object.values)]);
}

/** Says what is about to happen and, in a terminal, throws unless the agent agrees. */
export async function confirm(summary, { yes, input = process.stdin, output = process.stdout }) {
  output.write(`${plain(summary)}\n`);
  if (yes || !input.isTTY) return;
  output.write('Go ahead? [y/N] ');
  const lines = createInterface({ input });
  const { value: answer = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (!/^y(es)?$/i.test(answer.trim())) throw new Error('Nothing was changed.');
}
