import { findOpenRequestsBlocker, findRequestBlockers } from '@storage/rules';
import { OperatorLinks } from '../../components/account/OperatorLinks';
import { DraftNotice } from '../../components/bookings/UnsentDrafts';
import { EmptyState, QueryPlaceholder, StaleBanner } from '../../components/data';
import { MoneyField } from '../../components/form';
import { CoverageBar } from '../../components/insurance/CoverageBar';
import { Screen } from '../../components/layout';
import { Card, Divider } from '../../components/ui';
import { useMe, useMeQuery } from '../../hooks/account/useMe';
import { useBookingGroups, useBookingRequest } from '../../hooks/bookings';
import { useListing } from '../../hooks/listings/useListing';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { showToast } from '../../device/toast';
import { requestDrafts } from '../../services/drafts/bookingDrafts';
import { openTab } from '../../services/navigationRef';
import { MissingSteps } from './components/MissingSteps';
import { OpenBookingNotice } from './components/OpenBookingNotice';
import { PriceBreakdown } from './components/PriceBreakdown';
import { AreaFields, DateFields } from './components/RequestFields';
import { SpaceSummary } from './components/SpaceSummary';
import { SubmitFooter } from './components/SubmitFooter';
import { Terms } from './components/Terms';

const TITLE = 'Request storage';

function useBlockers(listing) {
  const { bookings } = useBookingGroups('tenant');
  const overdue = bookings.find(({ flagged }) => flagged);
  const requests = bookings.filter(({ state }) => state === 'requested');
  const tooMany = findOpenRequestsBlocker(requests, listing.id, useNow());
  const blockers = findRequestBlockers({ ...useMe(), hasOverdueRent: Boolean(overdue) }, listing);
  return { blockers: blockers.concat(tooMany ?? []), overdue };
}

function SpaceGone({ listingId }) {
  const draft = requestDrafts.useDraft(listingId);
  return (
    <>
      <EmptyState
        icon="pause-circle-outline"
        title="This space is no longer on offer"
        message="It has been paused or taken down, so it takes no new requests."
        action={{ title: 'Find another space', onPress: () => openTab('Explore') }}
      />
      {Boolean(draft.key) && (
        <DraftNotice
          draft={draft}
          title="What you had entered"
          onDiscard={() => void requestDrafts.drop(listingId)}
        />
      )}
    </>
  );
}

function RequestForm({ query, navigation }) {
  const listing = query.data;
  const form = useBookingRequest(listing);
  const { values, request, problems, change } = form;
  const { blockers, overdue } = useBlockers(listing);

  function openBooking({ booking, isEarlierTry }) {
    const title = isEarlierTry ? 'Your first try got through' : 'Request sent';
    showToast(title, { message: 'Nothing is charged until the host accepts.' });
    // Once the form is closed, this would replace whichever screen is in front, even the tabs.
    if (navigation.isFocused()) navigation.replace('BookingDetail', { bookingId: booking.id });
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
      <MissingSteps blockers={blockers} overdue={overdue} />
      <Divider />
      <AreaFields listing={listing} values={values} errors={problems} onChange={change} />
      <MoneyField
        label="Declared value"
        currency={listing.currency}
        value={values.valueText}
        error={values.valueText.trim() && problems.declaredValue}
        hint="What your things are worth today, not their price new. You can correct it until check-in, and raise it later."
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
      <OperatorLinks />
    </Screen>
  );
}

export function BookingFormScreen({ route, navigation }) {
  const query = useListing(route.params.listingId);
  useRefetchOnFocus(query);
  useRefetchOnFocus(useMeQuery());

  const isGone = query.error?.status === 404 || (query.data && query.data.state !== 'active');
  if (query.data && !isGone) {
    return <RequestForm query={query} navigation={navigation} />;
  }
  return (
    <Screen modal title={TITLE}>
      {isGone ? (
        <SpaceGone listingId={route.params.listingId} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
