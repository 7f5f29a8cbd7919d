import { explainChargeFailure, explainPayoutFailure } from '../src/payment-failures.js';
import { findUnpayableProblem } from '../src/payment-limits.js';
import { cancelled, mendPayouts, payArrears } from '../src/payment-next-step.js';

const now = '2027-03-01T12:00:00Z';
const LIMITS = {
  currencies: ['EUR', 'JPY'],
  minimumCharge: { EUR: 50 },
  minimumPayout: { JPY: 85 },
};

// prettier-ignore
test.each([
  [undefined, 'EUR', 1, undefined],
  [{}, 'EUR', 1, undefined],
  [LIMITS, 'EUR', 100, undefined],
  [LIMITS, 'EUR', 98, ['below_minimum', 'The monthly price for 0.5 m² would be €0.49, and it must be at least €0.50']],
  [LIMITS, 'JPY', 200, undefined],
  [LIMITS, 'JPY', 198, ['below_minimum', 'The monthly payout for 0.5 m² would be ¥84, and it must be at least ¥85']],
  [LIMITS, 'KWD', 9000, ['currency_not_payable', "Payments can't be made in KWD here"]],
])('with the limits %j, half a m² in %s at %i gives %j', (limits, currency, pricePerM2Month, expected) => {
  const found = findUnpayableProblem(0.5, { currency, pricePerM2Month }, limits);
  expect(found && Object.values(found)).toEqual(expected);
});

// prettier-ignore
test.each([
  [null, ['The card was declined', 'Try another card']],
  ['authentication_required', ['The bank wants this card confirmed', "Save it again on the payment provider's page", true]],
  ['card_expired', ['The card has expired', 'Save its replacement', true]],
  ['insufficient_funds', ["The card's funds were too low", 'Add funds, or use another card']],
  ['account_closed', ["The card's account is closed", 'Try another card']],
])('a charge that fails with %s has a cause and a remedy', (reason, words) => {
  expect(Object.values(explainChargeFailure(reason))).toEqual(words);
});

// prettier-ignore
test.each([
  ['insufficient_funds', ['Your payout account refused the money', 'Save it again, or save another']],
  ['authentication_required', ['The payment provider wants you to confirm your details', 'Save your payout account again']],
])('a payout that fails with %s has a cause and a remedy', (reason, words) => {
  expect(Object.values(explainPayoutFailure(reason))).toEqual(words);
});

const failed = (fields) => ({ status: 'failed', amount: 3000, ...fields });
const paid = (fields) => ({ status: 'paid', amount: 3000, payout: null, ...fields });
const stuck = (day) => ({
  status: 'failed',
  amount: 2550,
  failureReason: 'account_closed',
  nextTryAt: `2027-03-${day}T12:00:00Z`,
});
const SENT = { status: 'paid', amount: 2550, nextTryAt: null };

// prettier-ignore
test.each([
  [payArrears, 'tenant', { payments: [paid()] }, undefined],
  [payArrears, 'tenant', { payments: [failed(), failed(), failed({ failureReason: 'card_expired', retryAt: '2027-03-04T09:00:00Z' })] },
    ['tenant', false, 'The card has expired. Pay €90.00 by 4 Mar 2027, 10:00.']],
  [payArrears, 'host', { flagged: true, payments: [failed()] },
    ['tenant', true, 'The card was declined. Waiting for the tenant to pay €30.00. Support has been told.']],
  [payArrears, 'host', { tenant: { isDeleted: true }, payments: [failed()] },
    [null, true, 'The tenant left €30.00 unpaid. Support has been told.']],
  [payArrears, 'tenant', { payBlocker: { message: 'It is full' }, payments: [failed()] },
    [null, false, 'The card was declined, so nothing was charged. It is full.']],
  [mendPayouts, 'host', { payments: [SENT, stuck('20'), stuck('04'), stuck('09'), null].map((payout) => paid({ payout })) },
    ['host', true, '€76.50 could not be paid out. Your payout account is closed. Save another one. We try again on 4 Mar 2027, 13:00.']],
  [mendPayouts, 'host', { payments: [paid({ payout: stuck('01') })] }, undefined],
  [mendPayouts, 'support', { payments: [paid({ payout: stuck('04') })] }, undefined],
  [cancelled, 'tenant', { payments: [] }, [null, false, 'Cancelled. Nothing was charged.']],
  [cancelled, 'tenant', { payments: [failed()] }, [null, false, 'Cancelled. Nothing was charged.']],
  [cancelled, 'host', { payments: [paid()] }, [null, false, 'Cancelled. €30.00 will be refunded.']],
  [cancelled, 'tenant', { payments: [paid({ status: 'refunded', refund: SENT })] }, [null, false, 'Cancelled. €30.00 was refunded.']],
  [cancelled, 'tenant', { payments: [paid({ refund: stuck('04') })] },
    [null, true, 'Cancelled. The refund of €30.00 failed. We try again on 4 Mar 2027, 13:00.']],
])('%p words the next step for the %s (%#)', (word, role, fields, expected) => {
  const booking = { currency: 'EUR', timeZone: 'Europe/Berlin', tenant: {}, ...fields };
  const step = word({ booking, role, now });
  expect(step && [step.actor, step.contactSupport, step.message]).toEqual(expected);
});
