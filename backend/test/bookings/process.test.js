import { actionsOf, BOOKING_PROCESS, BOOKING_STATES, ROLES } from '@storage/rules';
import { supportClient } from '../support/actors';
import { dealIn } from '../support/bookings';
import { auditedServer } from '../support/suite';

const server = auditedServer();
const SUPPORT_ACTIONS = actionsOf('support');
const USER_ACTIONS = [...new Set(ROLES.flatMap(actionsOf))];
const PATHS = { rate: 'ratings', propose: 'proposals' };
const BODIES = { rate: { stars: 5 }, 'send-back': { note: 'Blurred' } };

function send(deal, who, action) {
  if (who === 'support') {
    return supportClient(server()).post(`/support${deal.path(action)}`, {
      agent: 'Sam',
      note: 'n',
    });
  }
  if (action === 'correct-value') return deal[who].patch(deal.path(), { declaredValue: 100 });
  const path = PATHS[action] ?? action.replace(/(.+)-proposal/, `proposals/${deal.id}/$1`);
  return deal[who].post(deal.path(path), BODIES[action]);
}

const rowFor = (state, who, action) =>
  BOOKING_PROCESS.find(
    (row) => row.action === action && row.who.includes(who) && row.from.includes(state),
  );

test.each(BOOKING_STATES)(
  '%s: every move that is not offered gets 409 and changes nothing',
  async (state) => {
    const deal = await dealIn(server(), state);
    const before = await deal.get();
    const supportMay = ['requested', 'accepted'].includes(state) ? ['cancel'] : [];
    for (const who of [...ROLES, 'support']) {
      const offered = who === 'support' ? supportMay : (await deal.get(who)).actions;
      for (const action of who === 'support' ? SUPPORT_ACTIONS : USER_ACTIONS) {
        if (offered.includes(action)) {
          expect(rowFor(state, who, action)).toBeDefined();
        } else {
          const { status } = await send(deal, who, action);
          expect({ who, action, status }).toEqual({ who, action, status: 409 });
        }
      }
    }
    expect(await deal.get()).toEqual(before);
  },
);

test.each([
  ['requested', ['cancel', 'correct-value'], ['accept', 'decline']],
  ['accepted', ['cancel', 'correct-value', 'check-in', 'propose'], ['propose']],
  ['active', ['correct-value', 'notice', 'propose'], ['notice', 'propose']],
  ['ending', ['correct-value', 'check-out', 'propose'], ['propose']],
  ['ended', ['rate'], ['rate']],
  ['declined', [], []],
  ['cancelled', [], []],
  ['expired', [], []],
])('%s offers the tenant %j and the host %j', async (state, tenantActions, hostActions) => {
  const deal = await dealIn(server(), state);
  expect(await deal.get('tenant')).toMatchObject({ state, actions: tenantActions });
  expect(await deal.get('host')).toMatchObject({ state, actions: hostActions });
});

test('each action replies with the booking just as a read then gives it', async () => {
  // The booking needs most of the space, so counting its own hold twice would leave no room.
  const options = { card: 'sandbox_declined', space: { totalAreaM2: 3 } };
  const deal = await dealIn(server(), 'requested', options);
  const expectAsRead = async (role, reply) => expect(await reply).toEqual(await deal.get(role));

  await expectAsRead('host', deal.act('host', 'accept'));
  await expectAsRead('tenant', deal.act('tenant', 'pay'));
  await deal.tenant.post('/payment-methods', { token: 'sandbox_ok' }).expect(201);
  await expectAsRead('tenant', deal.act('tenant', 'pay'));
  await expectAsRead('tenant', deal.submit('in'));
  await expectAsRead('host', deal.act('host', 'send-back', { note: 'Blurred' }));
  await expectAsRead('tenant', deal.submit('in'));
  await expectAsRead('host', deal.confirm('in'));
  await expectAsRead('tenant', deal.act('tenant', 'proposals', { areaM2: 3 }));
  await expectAsRead('host', deal.act('host', 'notice'));
  await expectAsRead('tenant', deal.submit('out'));
  await expectAsRead('host', deal.confirm('out'));
  await expectAsRead('tenant', deal.act('tenant', 'ratings', { stars: 4 }));
});
