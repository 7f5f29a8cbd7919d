import { useNavigation } from '@react-navigation/native';
import { OPEN_STATES } from '@storage/rules';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { showMoney } from '../../utils/format';
import { SPACE_TYPE_LOOKS } from '../listings/labels';
import { Card, Column, Divider, Fill, Icon, IconTile, Row, Text, Touchable } from '../ui';
import { ActionButton, AnswerButtons, BookingActions } from './ActionButtons';
import { awaitsMyAnswer, mainActionOf } from './actions';
import { ArrearsBadge, StateBadge, TimeLeftBadge } from './BookingBadges';
import { BookingFacts, ContentsFact, FreeAreaRow } from './BookingFacts';
import { monthlyAmount, nameOf, otherRole, showNextStep } from './bookingWords';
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
        {awaitsMyAnswer(booking) ? (
          <TimeLeftBadge deadline={booking.nextStep.deadline} />
        ) : (
          <StateBadge state={booking.state} />
        )}
      </Row>
      <PersonSummary booking={booking}>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </PersonSummary>
      <Divider />
      <Text variant="strong">{booking.listing.title}</Text>
      <BookingFacts booking={booking} />
      <ContentsFact booking={booking} lines={3} />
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

/** Once answered, a line as high as the buttons takes their place. */
function Answer({ booking }) {
  if (awaitsMyAnswer(booking)) return <AnswerButtons />;
  const outcome = {
    accepted: 'Accepted and paid',
    requested: 'Accepted. The payment is still to come',
  }[booking.state];
  return (
    <Row style={styles.outcome}>
      {outcome && <Icon name="checkmark-circle" tone="success" />}
      <Text variant="label">{outcome ?? 'This request has closed'}</Text>
    </Row>
  );
}

function MainButton({ booking }) {
  const action = mainActionOf(booking);
  const variant = booking.nextStep.actor === booking.role ? 'primary' : 'secondary';
  return action ? <ActionButton pill action={action} variant={variant} /> : null;
}

/** `isSettling`: the list has just moved, so a tap was aimed at something else. */
export function BookingCard({ booking, asRequest, isSettling }) {
  const navigation = useNavigation();
  return (
    <BookingActions booking={booking}>
      <Card label={`${booking.listing.title}, ${nameOf(booking, otherRole(booking))}`}>
        <Touchable
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          style={styles.summary}
        >
          {asRequest ? <RequestSummary booking={booking} /> : <BookingSummary booking={booking} />}
        </Touchable>
        {asRequest ? (
          <Column style={isSettling && styles.untouchable}>
            <Answer booking={booking} />
          </Column>
        ) : (
          <MainButton booking={booking} />
        )}
      </Card>
    </BookingActions>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  badges: { flexShrink: 1 },
  outcome: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
});
