import { agentOption, idArgument, limitOption } from '../arguments';
import { printLine, printTable } from '../terminal';

const describeListing = (listing) => ({
  Id: listing.id,
  State: listing.suspended ? 'suspended' : listing.state,
  Host: listing.host.displayName,
  Town: listing.town,
  Title: listing.title,
});

export function addListingCommands(program, api) {
  const listings = program.command('listings').description('find and suspend listings');

  listings
    .command('list')
    .description('list listings, newest first')
    .option('--title <words>', 'part of the title')
    .option('--host <id>', "the host's user id")
    .addOption(limitOption())
    .action(async ({ title, host: hostId, limit }) => {
      const found = await api.list('/support/listings', { title, hostId }, limit);
      printTable(found.map(describeListing));
    });

  listings
    .command('suspend')
    .description("take a listing down; its host can't publish it again")
    .addArgument(idArgument('listing'))
    .addOption(agentOption())
    .action(async (id, { agent }) => {
      const listing = await api.post(`/support/listings/${id}/suspend`, { agent });
      printLine(`Suspended ${listing.title ?? id}.`);
    });
}
