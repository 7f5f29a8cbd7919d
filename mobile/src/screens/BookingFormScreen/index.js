import { findRequestBlockers } from '@storage/rules';
import { QueryPlaceholder, StaleBanner } from '../../components/data';
import { MoneyField } from '../../components/form';
import { CoverageBar } from '../../components/insurance/CoverageBar';
import { Screen } from '../../components/layout';
import { Card, Divider } from '../../components/ui';
import { useMe, useMeQuery } from '../../hooks/account/useMe';
import { useBookingRequest } from '../../hooks/bookings';
import { useListing } from '../../hooks/listings/useListing';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { showToast } from '../../device/toast';
import { AreaStepper } from './components/AreaStepper';
import { DateFields } from './components/DateFields';
import { MissingSteps } from './components/MissingSteps';
import { OpenBookingNotice } from './components/OpenBookingNotice';
import { PriceBreakdown } from './components/PriceBreakdown';
import { SpaceSummary } from './components/SpaceSummary';
import { SubmitFooter } from './components/SubmitFooter';
import { Terms } from './components/Terms';

const TITLE = 'Request storage';

function RequestForm({ query, navigation }) {
  const listing = query.data;
  const form = useBookingRequest(listing);
  const { values, request, problems, change } = form;
  const blockers = findRequestBlockers(useMe(), listing);

  function openBooking({ booking, wasSentBefore }) {
    if (wasSentBefore) {
      const message = 'Your later edits were not sent. Cancel it to request something else.';
      showToast('Your first try got through', { message, tone: 'info' });
    } else {
      showToast('Request sent', { message: 'Nothing is charged until the host accepts.' });
    }
    navigation.replace('BookingDetail', { bookingId: booking.id });
  }

  const footer = (
    <SubmitFooter
      listing={listing}
      form={form}
      blockers={blockers}
      onSubmit={() => form.submit(openBooking)}
    />
  );

  return (
    <Screen modal title={TITLE} footer={footer}>
      <StaleBanner query={query} />
      <SpaceSummary listing={listing} />
      <OpenBookingNotice listingId={listing.id} />
      <MissingSteps blockers={blockers} />
      <Divider />
      <AreaStepper
        text={values.areaText}
        freeAreaM2={listing.freeAreaM2}
        error={values.areaText.trim() && problems.areaM2}
        onChange={(areaText) => change({ areaText })}
      />
      <MoneyField
        label="Declared value"
        currency={listing.currency}
        value={values.valueText}
        error={values.valueText.trim() && problems.declaredValue}
        hint="What your things are worth. You can correct it until check-in."
        onChangeText={(valueText) => change({ valueText })}
      />
      <Card label="Insurance">
        <CoverageBar
          declaredValue={problems.declaredValue ? undefined : request.declaredValue}
          currency={listing.currency}
        />
      </Card>
      <DateFields listing={listing} values={values} errors={problems} onChange={change} />
      <PriceBreakdown listing={listing} form={form} />
      <Terms />
    </Screen>
  );
}

export function BookingFormScreen({ route, navigation }) {
  const query = useListing(route.params.listingId);
  useRefetchOnFocus(query);
  useRefetchOnFocus(useMeQuery());

  if (query.data && query.error?.status !== 404) {
    return <RequestForm query={query} navigation={navigation} />;
  }
  return (
    <Screen modal title={TITLE}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
