// Draws the process table into docs/bookings.md. With --check, fails if the page is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { BOOKING_PROCESS } from '@storage/rules';

const PAGE = new URL('../docs/bookings.md', import.meta.url);

const labelsByArrow = new Map();
for (const { action, who, from, to } of BOOKING_PROCESS.filter((move) => move.to)) {
  for (const arrow of from.map((state) => `${state} --> ${to}`)) {
    labelsByArrow.set(arrow, [
      ...(labelsByArrow.get(arrow) ?? []),
      `${action} (${who.join(', ')})`,
    ]);
  }
}

const lines = [...labelsByArrow].map(([arrow, labels]) => `  ${arrow}: ${labels.join('<br>')}`);
const diagram = ['```mermaid', 'stateDiagram-v2', '  [*] --> requested', ...lines, '```'].join(
  '\n',
);
const page = readFileSync(PAGE, 'utf8');
const updated = page.replace(/```mermaid[^`]*```/, diagram);

if (!process.argv.includes('--check')) {
  writeFileSync(PAGE, updated);
} else if (updated !== page) {
  console.error('The diagram in docs/bookings.md is out of date. Run: npm run diagram');
  process.exitCode = 1;
}
