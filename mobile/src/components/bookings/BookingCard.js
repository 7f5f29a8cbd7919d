import { useNavigation } from '@react-navigation/native';
import { OPEN_STATES } from '@storage/rules';
import { StyleSheet } from 'react-native';
import { showMoney } from '../../utils/format';
import { SPACE_TYPE_LOOKS } from '../listings/labels';
import { Card, Divider, Fill, Icon, IconTile, Row, Text, Touchable } from '../ui';
import { ActionButton, AnswerButtons } from './ActionButtons';
import { awaitsMyAnswer, mainActionOf } from './actionLooks';
import { ArrearsBadge, StateBadge, TimeLeftBadge } from './BookingBadges';
import { BookingFacts } from './BookingFacts';
import { monthlyAmount, nameOf, otherRole, showNextStep } from './bookingWords';
import { FreeAreaRow } from './FreeAreaRow';
import { PayoutPreview } from './PayoutPreview';
import { PersonSummary } from './PersonSummary';
import { ZoneNote } from './ZoneNote';

function RequestSummary({ booking }) {
  return (
    <>
      <Row wrap spread>
        <Text variant="overline" tone="muted">
          New request
        </Text>
        <TimeLeftBadge deadline={booking.nextStep.deadline} />
      </Row>
      <PersonSummary booking={booking}>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </PersonSummary>
      <Divider />
      <Text variant="strong">{booking.listing.title}</Text>
      <BookingFacts booking={booking} />
      <ZoneNote timeZone={booking.timeZone} />
      <FreeAreaRow booking={booking} />
      <Divider />
      <PayoutPreview booking={booking} />
    </>
  );
}

function BookingSummary({ booking }) {
  const { listing, nextStep } = booking;
  const isMyTurn = nextStep.actor === booking.role;
  return (
    <>
      <Row gap={12}>
        <IconTile icon={SPACE_TYPE_LOOKS[listing.type].icon} size={48} />
        <Fill>
          <Text variant="strong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {nameOf(booking, otherRole(booking))}
          </Text>
        </Fill>
      </Row>
      <Row wrap spread>
        <Row wrap gap={4} style={styles.badges}>
          <StateBadge state={booking.state} />
          <ArrearsBadge booking={booking} />
        </Row>
        <Text variant="strong" tone={OPEN_STATES.includes(booking.state) ? 'accent' : 'muted'}>
          {showMoney(monthlyAmount(booking), booking.currency)}
          <Text variant="caption" tone="muted">
            {' a month'}
          </Text>
        </Text>
      </Row>
      <Divider />
      <BookingFacts booking={booking} />
      <Text variant="small" tone={isMyTurn ? 'text' : 'muted'}>
        {showNextStep(booking)}
      </Text>
      {Boolean(nextStep.deadline) && <ZoneNote timeZone={booking.timeZone} />}
    </>
  );
}

export function BookingCard({ booking }) {
  const navigation = useNavigation();
  const awaitsAnswer = awaitsMyAnswer(booking);
  const action = mainActionOf(booking);

  return (
    <Card label={`${booking.listing.title}, ${nameOf(booking, otherRole(booking))}`}>
      <Touchable
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        style={styles.summary}
      >
        {awaitsAnswer ? <RequestSummary booking={booking} /> : <BookingSummary booking={booking} />}
      </Touchable>
      {awaitsAnswer ? (
        <AnswerButtons booking={booking} />
      ) : (
        action && <ActionButton key={action} pill booking={booking} action={action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  badges: { flexShrink: 1 },
});
