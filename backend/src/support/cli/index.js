import { Command } from 'commander';
import { parseSettings } from '../../settings/settings';
import { addAuditCommand } from './commands/audit';
import { addBookingCommands } from './commands/bookings';
import { addClaimCommands } from './commands/claims';
import { addFileCommands } from './commands/files';
import { addListingCommands } from './commands/listings';
import { addOrderCommands } from './commands/orders';
import { addQueueCommand } from './commands/queue';
import { addUserCommands } from './commands/users';
import { SupportApi } from './support-api';
import { plain } from './terminal';

const COMMAND_GROUPS = [
  addQueueCommand,
  addClaimCommands,
  addBookingCommands,
  addOrderCommands,
  addUserCommands,
  addListingCommands,
  addFileCommands,
  addAuditCommand,
];

async function run() {
  // An agent's machine has none of the secrets that a production server must have.
  const api = new SupportApi(parseSettings({ ...process.env, NODE_ENV: undefined }));
  const program = new Command('support')
    .description(`The support agent's commands, for the server at ${api.url}`)
    .showHelpAfterError();
  for (const addCommands of COMMAND_GROUPS) addCommands(program, api);
  await program.parseAsync();
}

run().catch((error) => {
  console.error(plain(error.message));
  process.exitCode = 1;
});
