import { BOOKING_STATES, isUuid, OVERSTAY_DAYS, SILENT_HOST_HOURS } from '@storage/rules';
import { Argument, Option } from 'commander';
import { agentOption, limitOption } from '../arguments';
import { describeBooking, printBooking } from '../booking-report';
import { printFields, printTable } from '../terminal';

const MOVES = {
  confirm: `confirm a check-in or check-out that has had no answer for ${SILENT_HOST_HOURS} h, or was sent back twice`,
  cancel: 'cancel a booking before check-in, with a full refund',
  close: `end a booking that is ${OVERSTAY_DAYS} days past its end date`,
  'write-off': "give up a booking's unpaid rent",
};

const bookingArgument = () => new Argument('<booking>', "the booking's reference or id");

async function pathOf(api, typed) {
  const name = typed.trim();
  if (!name) throw new Error("Give the booking's reference or id.");
  const found = isUuid(name)
    ? [{ id: name }]
    : await api.list('/support/bookings', { reference: name });
  if (found.length === 0) throw new Error(`No booking has the reference ${name}.`);
  if (found.length > 1) {
    throw new Error(
      `Several bookings have that reference. Give one id: ${found.map(({ id }) => id)}`,
    );
  }
  return `/support/bookings/${found[0].id}`;
}

export function addBookingCommands(program, api) {
  const bookings = program
    .command('bookings')
    .description('find a booking, and free one that is stuck');

  bookings
    .command('list')
    .description('list bookings, newest first')
    .option('--email <address>', "the tenant's or the host's")
    .option('--reference <reference>')
    .addOption(new Option('--state <state>').choices(BOOKING_STATES))
    .addOption(limitOption())
    .action(async ({ limit, ...filters }) => {
      printTable((await api.list('/support/bookings', filters, limit)).map(describeBooking));
    });

  bookings
    .command('show')
    .description("show a booking with both sides' contact, its payments, checks and timeline")
    .addArgument(bookingArgument())
    .action(async (typed) => {
      const path = await pathOf(api, typed);
      const booking = await api.get(path);
      const whole = (event) =>
        event.superseded ? api.get(`${path}/check-events/${event.id}`) : event;
      const checkEvents = await Promise.all(booking.checkEvents.map(whole));
      printBooking({ ...booking, checkEvents }, api.url);
    });

  for (const [name, description] of Object.entries(MOVES)) {
    bookings
      .command(name)
      .description(description)
      .addArgument(bookingArgument())
      .addOption(agentOption())
      .requiredOption('--note <text>', 'why; both sides see it')
      .action(async (typed, { agent, note }) => {
        const booking = await api.post(`${await pathOf(api, typed)}/${name}`, { agent, note });
        printFields({ Id: booking.id, ...describeBooking(booking) });
      });
  }
}
