import { hasProblems } from '@storage/rules';
import { FailureNotice } from '../../../components/bookings/FailureNotice';
import { PriceFooter } from '../../../components/layout';
import { showPrice } from '../../../components/listings/labels';
import { Button, Notice } from '../../../components/ui';
import { useOfflineReason } from '../../../hooks/useOnline';
import { showMoney } from '../../../utils/format';

const FIELD_NAMES = {
  areaM2: 'area',
  contents: 'list of what you will store',
  declaredValue: 'declared value',
  startDate: 'start date',
  endDate: 'end date',
};

/** The field may be scrolled out of sight, so the footer names it. */
function describeUnfinished(problems) {
  const field = Object.keys(FIELD_NAMES).find((name) => problems[name]);
  return `${problems[field].code === 'required' ? 'Enter' : 'Check'} the ${FIELD_NAMES[field]} to continue`;
}

function PriceChange({ listing, earlierRate }) {
  const advice =
    earlierRate.currency === listing.currency ? 'new total' : 'total and your declared value';
  return (
    <Notice
      tone="warning"
      title="The price has changed"
      message={`It was ${showPrice(earlierRate)} per m² and is now ${showPrice(listing)}. Check the ${advice} before you submit.`}
    />
  );
}

export function SubmitFooter({ listing, form, blockers, onSubmit }) {
  const { price, problems, failure, earlierRate } = form;
  const reason =
    useOfflineReason() ??
    (hasProblems(problems) ? describeUnfinished(problems) : blockers[0]?.message);
  const money = (amount) => showMoney(amount, listing.currency);
  const isExplained = failure?.code === 'price_changed' && earlierRate;

  return (
    <>
      {earlierRate && <PriceChange listing={listing} earlierRate={earlierRate} />}
      {!isExplained && (
        <FailureNotice
          error={failure}
          whenUnanswered="We got no answer. Submit again: you won't be booked twice."
        />
      )}
      <PriceFooter
        label="Per month"
        amount={price ? money(price.monthlyPrice) : `${showPrice(listing)}/m²`}
        reason={reason}
      >
        <Button title="Submit request" disabled={Boolean(reason)} onPress={onSubmit} />
      </PriceFooter>
    </>
  );
}
