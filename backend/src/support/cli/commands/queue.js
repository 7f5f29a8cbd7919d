import { bookingReference } from '@storage/rules';
import { printTable } from '../terminal';

const claim = (id) => `claims show ${id}`;
const user = (id) => `users document ${id} id.jpg`;
const booking = (id) => `bookings show ${bookingReference(id)}`;

/** kind → [what waits, the command to start with]. */
const KINDS = {
  claim_to_decide: ['A claim or appeal to decide', claim],
  claim_to_pay: ['An approved claim to pay', claim],
  id_check: ['An ID check to decide', user],
  host_silent: ['A check that the host has not answered', booking],
  check_disputed: ['A check that was sent back twice', booking],
  overstay: ['Things left past the end date', booking],
  arrears: ['Overdue rent', booking],
  order_unknown: ['An order that the gateway has not answered', () => 'orders list'],
  transfer_failed: ['A payout or refund that failed', booking],
};

function describeEntry({ kind, id, since }) {
  const [what, commandFor] = KINDS[kind];
  return { Since: since, Kind: kind, What: what, 'Start with': commandFor(id) };
}

export function addQueueCommand(program, api) {
  program
    .command('queue')
    .description('list all that waits for support, oldest first')
    .action(async () => {
      printTable((await api.list('/support/queue')).map(describeEntry), 'Nothing is waiting.');
    });
}
