import { formatMoney, ORDER_FINDINGS } from '@storage/rules';
import { Argument } from 'commander';
import { agentOption, limitOption } from '../arguments';
import { printLine, printTable } from '../terminal';

const describeOrder = ({ key, kind, amount, currency, createdAt, bookingId }) => ({
  Key: key,
  Kind: kind,
  Amount: formatMoney(amount, currency),
  Ordered: createdAt,
  Booking: bookingId,
});

export function addOrderCommands(program, api) {
  const orders = program.command('orders').description('settle what the gateway left unanswered');

  orders
    .command('list')
    .description('list the orders with no answer, oldest first')
    .addOption(limitOption())
    .action(async ({ limit }) => {
      const found = await api.list('/support/orders', {}, limit);
      printTable(found.map(describeOrder), 'No order waits for support.');
    });

  orders
    .command('settle')
    .description("record what the provider's own books say; not_received sends the order again")
    .argument('<key>', "the order's key")
    .addArgument(new Argument('<outcome>').choices(ORDER_FINDINGS))
    .option('--ref <reference>', "the provider's reference, if it succeeded")
    .addOption(agentOption())
    .action(async (key, outcome, { ref, agent }) => {
      const path = `/support/orders/${encodeURIComponent(key.trim())}/settle`;
      const { kind, amount, currency, status } = await api.post(path, { agent, outcome, ref });
      printLine(`The ${kind} of ${formatMoney(amount, currency)} is now: ${status}.`);
    });
}
