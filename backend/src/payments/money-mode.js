import { StartupError } from '../startup-error';

const HOLDS_LIVE_MONEY =
  "This database holds real payments, so the sandbox can't open it. " +
  'Run "serve" with SANDBOX off, or set another DATABASE_URL or DATA_DIR.';
const HOLDS_TEST_MONEY =
  "This database holds the sandbox's test payments and ID checks, so it can't take real ones. " +
  'Set another DATABASE_URL or DATA_DIR.';

/** Else test money would settle real bookings, and demo accounts would be paid real money. */
export async function keepToOneMoneyMode({ moneyMode }, isLive) {
  await moneyMode.createMany({ data: { id: 1, isLive }, skipDuplicates: true });
  const stored = await moneyMode.findFirst();
  if (stored.isLive !== isLive) {
    throw new StartupError(stored.isLive ? HOLDS_LIVE_MONEY : HOLDS_TEST_MONEY);
  }
}
