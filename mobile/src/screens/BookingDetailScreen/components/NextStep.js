import { useNavigation } from '@react-navigation/native';
import { CLOSED_STATES, upcomingVisit } from '@storage/rules';
import { ActionButton } from '../../../components/bookings/ActionButtons';
import { showNextStep, showTimeLeft } from '../../../components/bookings/bookingWords';
import { SentBackNotice } from '../../../components/bookings/SentBackNotice';
import { ZoneNote } from '../../../components/bookings/ZoneNote';
import { ContactSupport } from '../../../components/support/ContactSupport';
import { Button, Column, Notice, Row, Text } from '../../../components/ui';
import { useActiveRole } from '../../../hooks/account/useMe';
import { useNow } from '../../../hooks/useNow';
import { styles } from '../BookingDetailScreen.styles';

const hasFailedPayout = ({ payments }) =>
  payments.some(({ payout }) => payout?.status === 'failed');

function lookOf(booking) {
  const { nextStep, role, state, amountDue } = booking;
  if (nextStep.actor === role) {
    const hasFailed = role === 'tenant' ? amountDue > 0 : hasFailedPayout(booking);
    return { tone: hasFailed ? 'danger' : 'info', icon: 'hand-left', title: 'Your turn' };
  }
  if (CLOSED_STATES.includes(state)) return { tone: 'neutral' };
  return state === 'active' && !nextStep.actor
    ? { tone: 'success' }
    : { tone: 'neutral', icon: 'hourglass' };
}

function describeFlag({ flagged, role, state }) {
  if (!flagged || state !== 'active') return undefined;
  return `The charge failed twice, so ${role === 'host' ? 'you' : 'the host'} may give notice.`;
}

function Tasks({ booking }) {
  const navigation = useNavigation();
  const hasInventoryTab = useActiveRole() === 'tenant';
  const { tasks, contactSupport } = booking.nextStep;
  const params = { bookingId: booking.id };
  const look = { pill: true, variant: 'secondary' };
  const listItems = () =>
    hasInventoryTab
      ? navigation.popTo('Tabs', { screen: 'Inventory', params })
      : navigation.navigate('ItemForm', params);

  const buttons = [
    tasks.includes('agree-visit') && (
      <ActionButton
        key="visit"
        {...look}
        action="propose"
        sheetProps={{ topic: 'visit' }}
        icon="time-outline"
        title="Agree a drop-off time"
      />
    ),
    tasks.includes('list-items') && (
      <Button
        key="items"
        {...look}
        icon="cube-outline"
        title="List your things"
        onPress={listItems}
      />
    ),
    hasFailedPayout(booking) && (
      <Button
        key="payouts"
        {...look}
        icon="wallet-outline"
        title="Fix payout account"
        onPress={() => navigation.navigate('PayoutAccount')}
      />
    ),
    contactSupport && <ContactSupport key="support" reference={booking.reference} />,
  ].filter(Boolean);

  if (buttons.length === 0) return null;
  return (
    <Row wrap align="flex-start" style={styles.tasks}>
      {buttons}
    </Row>
  );
}

export function NextStep({ booking }) {
  const now = useNow();
  const { deadline } = booking.nextStep;
  const { title, ...look } = lookOf(booking);
  return (
    <Column gap={8} role="group" aria-label="Next step">
      <Notice
        {...look}
        title={title && deadline ? `${title} · ${showTimeLeft(deadline, now)}` : title}
        message={[showNextStep(booking), describeFlag(booking)].filter(Boolean).join(' ')}
      >
        {Boolean(upcomingVisit(booking, now) && booking.visitNote) && (
          <Text variant="small">{`“${booking.visitNote}”`}</Text>
        )}
        {booking.nextStep.contactSupport && (
          <Text selectable variant="label">{`Your reference is ${booking.reference}.`}</Text>
        )}
        <Tasks booking={booking} />
      </Notice>
      <SentBackNotice booking={booking} />
      <ZoneNote timeZone={booking.timeZone} />
    </Column>
  );
}
