import { writeFile } from 'node:fs/promises';
import { ID_STATUSES, SETTABLE_USER_STATUSES } from '@storage/rules';
import { Option } from 'commander';
import { agentOption, idArgument, limitOption } from '../arguments';
import { printFields, printLine, printTable } from '../terminal';

const DECISIONS = {
  verify: ['accept the ID and delete its photo', { idStatus: 'verified' }],
  reject: ['fail the ID check and delete its photo', { idStatus: 'failed' }],
  suspend: ['stop a user from publishing, booking and messaging', { status: 'suspended' }],
  restore: ['lift a suspension', { status: 'active' }],
};

const describeUser = (user) => ({
  Id: user.id,
  Status: user.status,
  'ID check': user.idStatus,
  Email: user.email,
  Name: user.displayName,
});

export function addUserCommands(program, api) {
  const users = program
    .command('users')
    .description('find users, decide ID checks, suspend, reset passwords');

  users
    .command('list')
    .description('list users, newest first')
    .option('--email <address>')
    .addOption(new Option('--status <status>').choices(SETTABLE_USER_STATUSES))
    .addOption(new Option('--id-status <status>').choices(ID_STATUSES))
    .addOption(limitOption())
    .action(async ({ limit, ...filters }) => {
      printTable((await api.list('/support/users', filters, limit)).map(describeUser));
    });

  users
    .command('pending')
    .description('list the ID checks that wait for a decision, oldest account first')
    .action(async () => {
      const waiting = await api.list('/support/users', { idStatus: 'pending' });
      printTable(waiting.reverse().map(describeUser), 'No ID check is waiting.');
    });

  users
    .command('document')
    .description("save the photo of a user's ID document")
    .addArgument(idArgument('user'))
    .argument('<file>', 'a new JPEG file')
    .action(async (id, file) => {
      const photo = await api.download(`/support/users/${id}/document`);
      await writeFile(file, photo, { mode: 0o600, flag: 'wx' });
      printLine(`Saved ${file}. Delete it once you have decided.`);
    });

  users
    .command('reset-password')
    .description('print a link that sets a new password, once and within an hour')
    .addArgument(idArgument('user'))
    .addOption(agentOption())
    .action(async (id, { agent }) => {
      const { url } = await api.post(`/support/users/${id}/password-reset`, { agent });
      printLine(url);
      printLine('Whoever opens this link gets the account. Be sure who you give it to.');
    });

  for (const [name, [description, changes]] of Object.entries(DECISIONS)) {
    users
      .command(name)
      .description(description)
      .addArgument(idArgument('user'))
      .addOption(agentOption())
      .action(async (id, { agent }) => {
        printFields(describeUser(await api.patch(`/support/users/${id}`, { agent, ...changes })));
      });
  }
}
