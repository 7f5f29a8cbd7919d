import { createInterface } from 'node:readline';
import { plain } from './terminal';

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
