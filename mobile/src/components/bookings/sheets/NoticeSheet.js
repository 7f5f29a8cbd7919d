import {
  chargesUntil,
  leavingSaves,
  NOTICE_DAYS,
  noticeDateRange,
  problem,
  sumOfAmounts,
  validateNotice,
} from '@storage/rules';
import { useState } from 'react';
import { useNow } from '../../../hooks/useNow';
import { showToast } from '../../../device/toast';
import { showCount, showDate, showMoney } from '../../../utils/format';
import { DatePickerField } from '../../form';
import { Card, Divider, Notice, TestModeBadge, Text, ValueRow } from '../../ui';
import { showPeriod } from '../bookingWords';
import { ZoneNote } from '../ZoneNote';
import { ActionSheet } from './ActionSheet';

const CHARGES_LISTED = 3;

function NoticeEffect({ booking, endDate }) {
  const isTenant = booking.role === 'tenant';
  const money = (amount) => showMoney(amount, booking.currency);
  const charges = chargesUntil(booking, endDate).map(({ date, amount, hostPayout }) => ({
    date,
    amount: isTenant ? amount : hostPayout,
  }));
  const later = charges.slice(CHARGES_LISTED);
  const overdue = isTenant ? booking.amountDue : 0;

  return (
    <Card>
      <ValueRow label="Check out by" value={showDate(endDate)} />
      {overdue > 0 && <ValueRow label="Unpaid rent" value={money(overdue)} tone="danger" />}
      {charges.slice(0, CHARGES_LISTED).map(({ date, amount }) => (
        <ValueRow key={date} label={showPeriod({ periodStart: date })} value={money(amount)} />
      ))}
      {later.length > 0 && (
        <ValueRow
          label={showCount(later.length, 'more month')}
          value={money(sumOfAmounts(later))}
        />
      )}
      <Divider />
      <ValueRow
        strong
        label={isTenant ? 'Still to pay' : 'Payouts to come'}
        value={money(sumOfAmounts(charges) + overdue)}
      />
      <Text variant="caption" tone="muted">
        A month that has begun is paid in full. Things left past the end date keep being billed and
        insured.
      </Text>
      <TestModeBadge />
    </Card>
  );
}

function EarlyLeaving({ booking, endDate, now }) {
  const saving = leavingSaves(booking, endDate, now).at(-1);
  if (!saving) return null;
  const day = showDate(saving.leaveBy);
  const message =
    booking.role === 'tenant'
      ? `Check out by ${day} and you save the last month: ${showMoney(saving.amount, booking.currency)}.`
      : `If the tenant checks out by ${day}, the last payout falls away.`;
  return <Notice message={`${message} No month that begins after check-out is charged.`} />;
}

export function NoticeSheet({ booking, onClose }) {
  const now = useNow();
  const { first, last } = noticeDateRange(booking, now);
  const [endDate, setEndDate] = useState(first);
  const error = endDate
    ? validateNotice({ endDate }, { booking, now }).endDate
    : problem('required', 'Pick an end date');
  const isEnding = booking.state === 'ending';

  return (
    <ActionSheet
      booking={booking}
      action="notice"
      body={{ endDate }}
      title={isEnding ? 'End earlier' : 'Give notice'}
      message={booking.proposal ? 'Notice also closes the open proposal.' : undefined}
      confirmLabel={isEnding ? 'Move the end date' : 'Confirm notice'}
      disabled={Boolean(error)}
      onDone={() => showToast('Notice given', { message: `Storage ends on ${showDate(endDate)}.` })}
      onClose={onClose}
    >
      <DatePickerField
        label="End date"
        value={endDate}
        min={first}
        max={last}
        error={error}
        hint={`At least ${NOTICE_DAYS} days ahead. To extend it, you must both agree.`}
        onChange={setEndDate}
      />
      <ZoneNote timeZone={booking.timeZone} />
      {!error && <EarlyLeaving booking={booking} endDate={endDate} now={now} />}
      {!error && <NoticeEffect booking={booking} endDate={endDate} />}
    </ActionSheet>
  );
}
