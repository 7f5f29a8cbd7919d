import { printLine } from '../terminal';

export function addAuditCommand(program, api) {
  program
    .command('audit')
    .description('check the invariants of area, money and coverage; exits 1 if one is broken')
    .action(async () => {
      const { ok, checks, unansweredTransfers } = await api.get('/support/audit');
      for (const { invariant, brokenBy } of checks) {
        printLine(`${brokenBy.length > 0 ? 'BROKEN' : 'ok    '}  ${invariant}`);
        for (const id of brokenBy) printLine(`        ${id}`);
      }
      printLine(`Orders that await the gateway's answer: ${unansweredTransfers}`);
      if (!ok) process.exitCode = 1;
    });
}
