import { describeOutcome, formatMoney, isUndecided, isUuid, parseAmount } from '@storage/rules';
import { Argument } from 'commander';
import { agentOption } from '../arguments';
import { describeClaim } from '../claim-report';
import { confirm, printFields } from '../terminal';

const REASON = ['--reason <text>', 'why; the tenant sees it'];
const IN_WHOLE_UNITS = 'in whole units such as 3000.50';

export const claimArgument = () => new Argument('<claim>', "the claim's reference or id");

export async function findClaim(api, typed) {
  const name = typed.trim();
  const [found] = isUuid(name)
    ? [{ id: name }]
    : await api.list('/support/claims', { reference: name });
  if (!name || !found) throw new Error(`No claim has the reference ${name}.`);
  return api.get(`/support/claims/${found.id}`);
}

function readAmount(text, { currency }) {
  const { locale } = Intl.NumberFormat().resolvedOptions();
  const { value, problem } = parseAmount(text, currency, locale);
  if (problem) throw new Error(`--amount: ${problem.message}`);
  return value;
}

const nameOf = ({ reference, tenant }) => `${reference} of ${tenant.displayName}`;

function describeDecision(claim, approvedAmount) {
  const money = (amount) => formatMoney(amount, claim.currency);
  const share = `${Math.floor((approvedAmount * 100) / claim.amount)}%`;
  const verdict =
    approvedAmount === null ? 'Reject all' : `Approve ${money(approvedAmount)} (${share})`;
  const earlier = isUndecided(claim)
    ? ''
    : ` Approved so far: ${money(claim.approvedAmount ?? 0)}.`;
  return `${verdict} of the ${money(claim.amount)} claimed in ${nameOf(claim)}.${earlier}`;
}

function assertIs(claim, isFit, state) {
  if (!isFit) throw new Error(`${claim.reference} is ${describeOutcome(claim)}, and not ${state}.`);
}

export function addClaimChanges(claims, api) {
  const pathOf = ({ id }) => `/support/claims/${id}`;

  const add = (name, description, send) =>
    claims
      .command(name)
      .description(description)
      .addArgument(claimArgument())
      .addOption(agentOption())
      .action(async (typed, options) => {
        const changed = await send(await findClaim(api, typed), options);
        const remaining = formatMoney(changed.coverage.remaining, changed.currency);
        printFields({ ...describeClaim(changed), 'Coverage left': remaining });
      });
  const addConfirmed = (...command) => add(...command).option('-y, --yes', "don't ask first");

  /** An `approvedAmount` of null rejects. */
  async function decide(claim, approvedAmount, { agent, reason, yes }) {
    assertIs(claim, claim.status !== 'open', 'under review. Run `claims review` first');
    await confirm(describeDecision(claim, approvedAmount), { yes });
    const status = approvedAmount === null ? 'rejected' : 'approved';
    return api.patch(pathOf(claim), { agent, status, approvedAmount, reason });
  }

  add('review', 'take an open claim under review', (claim, { agent }) =>
    api.patch(pathOf(claim), { agent, status: 'reviewing' }),
  );

  add('ask', 'ask the tenant a question', (claim, { agent, note }) =>
    api.post(`${pathOf(claim)}/questions`, { agent, note }),
  ).requiredOption('--note <text>', 'the question');

  addConfirmed('approve', 'approve a claim under review', (claim, { amount, ...options }) =>
    decide(claim, amount === undefined ? claim.amount : readAmount(amount, claim), options),
  )
    .option('--amount <amount>', `a part, ${IN_WHOLE_UNITS} (default: all of it)`)
    .option('--reason <text>', 'why only a part; the tenant sees it');

  addConfirmed(
    'reject',
    'reject a claim under review, or take back an approval',
    (claim, options) => decide(claim, null, options),
  ).requiredOption(...REASON);

  addConfirmed(
    'correct',
    'give a decided claim another amount, also on appeal',
    (claim, options) => {
      assertIs(claim, !isUndecided(claim), 'decided yet');
      return decide(claim, readAmount(options.amount, claim), options);
    },
  )
    .requiredOption('--amount <amount>', `all that is approved now, ${IN_WHOLE_UNITS}`)
    .requiredOption(...REASON);

  addConfirmed('uphold', 'answer an appeal by keeping the decision', (claim, options) => {
    assertIs(claim, claim.underAppeal, 'under appeal');
    return decide(claim, claim.approvedAmount, options);
  }).requiredOption(...REASON);

  addConfirmed('pay', 'record a payment that you made outside the app', async (claim, options) => {
    const { agent, yes } = options;
    const [amount, reference] = [readAmount(options.amount, claim), options.reference.trim()];
    if (claim.timeline.some((event) => event.reference === reference)) {
      throw new Error(`A payment with the reference ${reference} is on this claim already.`);
    }
    const [paid, owed] = [amount, claim.owedAmount].map((sum) => formatMoney(sum, claim.currency));
    await confirm(`Record ${paid} as paid, of the ${owed} owed on ${nameOf(claim)}.`, { yes });
    return api.post(`${pathOf(claim)}/payments`, { agent, amount, reference });
  })
    .requiredOption('--amount <amount>', `what you paid, ${IN_WHOLE_UNITS}`)
    .requiredOption('--reference <text>', "the transfer's reference; the tenant sees it");
}
