import { CLAIM_STATUSES, formatMoney, isUuid, parseAmount } from '@storage/rules';
import { Argument, Option } from 'commander';
import { agentOption, limitOption } from '../arguments';
import { describeClaim, printClaim } from '../claim-report';
import { printFields, printTable } from '../terminal';

const claimArgument = () => new Argument('<claim>', "the claim's reference or id");

async function findClaim(api, typed) {
  const name = typed.trim();
  const [found] = isUuid(name)
    ? [{ id: name }]
    : await api.list('/support/claims', { reference: name });
  if (!found) throw new Error(`No claim has the reference ${name}.`);
  return api.get(`/support/claims/${found.id}`);
}

function readAmount(text, { currency }) {
  const { value, problem } = parseAmount(
    text,
    currency,
    Intl.NumberFormat().resolvedOptions().locale,
  );
  if (problem) throw new Error(`--amount: ${problem.message}`);
  return value;
}

export function addClaimCommands(program, api) {
  const claims = program.command('claims').description('review and decide insurance claims');

  const addMove = (name, status, description) =>
    claims
      .command(name)
      .description(description)
      .addArgument(claimArgument())
      .addOption(agentOption())
      .action(async (typed, { agent, amount, reason }) => {
        const claim = await findClaim(api, typed);
        const approvedAmount = amount === undefined ? undefined : readAmount(amount, claim);
        const moved = await api.patch(`/support/claims/${claim.id}`, {
          agent,
          status,
          approvedAmount,
          reason,
        });
        const remaining = formatMoney(moved.coverage.remaining, moved.currency);
        printFields({ ...describeClaim(moved), 'Coverage left': remaining });
      });

  claims
    .command('list')
    .description('list claims, newest first')
    .addOption(new Option('--status <status>').choices(CLAIM_STATUSES))
    .addOption(limitOption())
    .action(async ({ status, limit }) => {
      printTable((await api.list('/support/claims', { status }, limit)).map(describeClaim));
    });

  claims
    .command('show')
    .description('show a claim beside the check-in copy of its items and their later edits')
    .addArgument(claimArgument())
    .action(async (typed) => printClaim(await findClaim(api, typed), api.url));

  addMove('review', 'reviewing', 'take an open claim under review');

  addMove('approve', 'approved', 'approve a claim under review')
    .option('--amount <amount>', 'a part, in whole units such as 3000.50 (default: all of it)')
    .option('--reason <text>', 'why only a part; the tenant sees it');

  addMove('reject', 'rejected', 'reject a claim under review').requiredOption(
    '--reason <text>',
    'why; the tenant sees it',
  );
}
