import { OVERSTAY_DAYS, SILENT_HOST_HOURS } from '@storage/rules';
import { agentOption, idArgument } from '../arguments';
import { printFields } from '../terminal';

const EXITS = {
  confirm: `confirm a check-in or check-out for a host who has been silent for ${SILENT_HOST_HOURS} h`,
  close: `end a booking that is ${OVERSTAY_DAYS} days past its end date`,
};

export function addBookingCommands(program, api) {
  const bookings = program.command('bookings').description('free a booking that is stuck');

  for (const [name, description] of Object.entries(EXITS)) {
    bookings
      .command(name)
      .description(description)
      .addArgument(idArgument('booking'))
      .addOption(agentOption())
      .requiredOption('--note <text>', 'why; both sides see it')
      .action(async (id, { agent, note }) => {
        const { state, listing } = await api.post(`/support/bookings/${id}/${name}`, {
          agent,
          note,
        });
        printFields({ Id: id, State: state, Space: listing.title });
      });
  }
}
