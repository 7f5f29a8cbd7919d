import { LIVE_LIMITS } from '@storage/rules';
import { dealIn } from '../backend/test/support/bookings';
import { button, expect, openTab, test } from './support';
import { bookingCard, nextStep } from './support/bookingSteps';

const BEAT = JSON.stringify({ event: 'beat', data: {} });
const BEAT_MS = LIVE_LIMITS.beatSeconds * 1000;
const IDLE_MINUTES = 3;

/** The app's live sockets, newest first. One that `isDead` drops what the server says. */
async function tapLines(page) {
  const lines = [];
  await page.routeWebSocket(/\/live$/, (socket) => {
    const line = { socket, isDead: false };
    socket.connectToServer().onMessage((frame) => line.isDead || socket.send(frame));
    lines.unshift(line);
  });
  return lines;
}

test('an idle booking asks for next to nothing, hears of a change, and catches up after a gap', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'requested');
  const page = await openApp(deal.tenant);
  const lines = await tapLines(page);
  await page.clock.install();
  await page.reload();
  await openTab(page, 'Bookings');
  await bookingCard(page).getByRole('button').first().click();
  await expect(nextStep(page)).toContainText('Waiting for the host to accept');

  // The server's own beats follow the real clock.
  async function idleFor(ms) {
    for (let passed = 0; passed < ms; passed += BEAT_MS) {
      lines[0].socket.send(BEAT);
      await page.clock.runFor(BEAT_MS);
    }
  }
  await idleFor(BEAT_MS);
  const [firstLine] = lines;
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await idleFor(IDLE_MINUTES * 60_000);
  expect(paths.length, paths.join(' ')).toBeLessThanOrEqual(2 * IDLE_MINUTES);

  await deal.act('host', 'accept');
  await expect(button(page, 'Check in')).toBeVisible();
  expect(lines[0] === firstLine, 'the socket has stayed open').toBe(true);

  lines[0].isDead = true;
  await deal.submit('in');
  await lines[0].socket.close();
  await expect(nextStep(page)).toContainText('Waiting for the host to confirm');

  // This one dies without closing, so only the missing beats tell.
  lines[0].isDead = true;
  await deal.confirm('in');
  await expect(nextStep(page)).toContainText('Waiting for the host to confirm');
  await page.clock.fastForward(2 * BEAT_MS);
  await expect(button(page, 'Give notice')).toBeEnabled();
});
