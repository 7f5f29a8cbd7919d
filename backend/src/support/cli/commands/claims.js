import { CLAIM_STATUSES, MAX_PAGE_SIZE } from '@storage/rules';
import { Option } from 'commander';
import { limitOption } from '../arguments';
import { describeClaim, printClaim, saveClaim } from '../claim-report';
import { printLine, printTable } from '../terminal';
import { addClaimChanges, claimArgument, findClaim } from './claims-changes';

const TASKS = { claim_to_decide: 'decide', claim_to_pay: 'pay' };

async function listWaitingClaims(api) {
  const waiting = (await api.list('/support/queue')).filter(({ kind }) => TASKS[kind]);
  const shown = waiting.slice(0, MAX_PAGE_SIZE);
  if (shown.length === 0) return [];
  if (shown.length < waiting.length) printLine(`The oldest ${shown.length} of ${waiting.length}:`);
  const claims = await api.list('/support/claims', { ids: shown.map(({ id }) => id) });
  return shown.map(({ kind, id, since }) => ({
    Since: since,
    To: TASKS[kind],
    ...describeClaim(claims.find((claim) => claim.id === id)),
  }));
}

export function addClaimCommands(program, api) {
  const claims = program.command('claims').description('review, decide and pay insurance claims');

  claims
    .command('queue')
    .description('list the claims to decide or pay, oldest first')
    .action(async () => printTable(await listWaitingClaims(api), 'No claim is waiting.'));

  claims
    .command('list')
    .description('list claims, newest first')
    .addOption(new Option('--status <status>').choices(CLAIM_STATUSES))
    .addOption(limitOption())
    .action(async ({ status, limit }) => {
      const found = await api.list('/support/claims', { status }, limit);
      printTable(found.map((claim) => ({ ...describeClaim(claim), Filed: claim.createdAt })));
    });

  claims
    .command('show')
    .description('show a claim with its flags, the checks and related claims')
    .addArgument(claimArgument())
    .action(async (typed) => printClaim(await findClaim(api, typed)));

  claims
    .command('save')
    .description("save support's claim file, with the claim's PDFs and photos")
    .addArgument(claimArgument())
    .argument('[folder]', "where to (default: a folder named by the claim's reference)")
    .action(async (typed, chosenFolder) => {
      const claim = await findClaim(api, typed);
      const folder = chosenFolder ?? claim.reference;
      const [page, ...others] = await saveClaim(api, claim, folder);
      printLine(`Saved ${page} and ${others.length} more in ${folder}. Delete them when done.`);
    });

  addClaimChanges(claims, api);
}
