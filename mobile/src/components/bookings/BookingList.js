import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { actionKey, NEEDS_YOU, OVERDUE } from '../../hooks/bookings';
import { PagedList } from '../data';
import { Text } from '../ui';
import { awaitsMyAnswer } from './actions';
import { BookingCard } from './BookingCard';
import { STATE_LOOKS } from './bookingWords';

// Accept charges a card at one tap, so no other request's button may slide under the finger.
const HOLD_AFTER_ACCEPT_MS = 2000;
const SETTLE_MS = 600;

const TITLES = { [OVERDUE]: 'Unpaid rent', [NEEDS_YOU]: 'Needs you' };

const toRows = ({ key, bookings }) => [
  { id: key, heading: TITLES[key] ?? STATE_LOOKS[key].label },
  ...bookings.map((booking) => ({ id: booking.id, booking, asRequest: awaitsMyAnswer(booking) })),
];

/** `layout` as it was when Accept was tapped, until a while after the answer. */
function useHeldOverAccept(layout) {
  const isAccepting = useIsMutating({ mutationKey: actionKey('accept') }) > 0;
  const [held, setHeld] = useState(null);
  if (isAccepting && !held) setHeld(layout);
  useEffect(() => {
    if (isAccepting) return undefined;
    const timer = setTimeout(() => setHeld(null), HOLD_AFTER_ACCEPT_MS);
    return () => clearTimeout(timer);
  }, [isAccepting]);
  return held ?? layout;
}

function useHasJustMoved(rows) {
  const order = rows.map(({ id }) => id).join();
  const [settled, setSettled] = useState(order);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(order), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [order]);
  return settled !== order;
}

export function BookingList({ groups, header: newestHeader, ...list }) {
  const newest = groups.flatMap(toRows);
  const { rows, header } = useHeldOverAccept({ rows: newest, header: newestHeader });
  const isSettling = useHasJustMoved(rows);
  const bookings = new Map(newest.map(({ id, booking }) => [id, booking]));

  const renderRow = ({ item: { id, heading, booking, asRequest } }) =>
    heading ? (
      <Text variant="heading" style={styles.heading}>
        {heading}
      </Text>
    ) : (
      <BookingCard booking={bookings.get(id) ?? booking} {...{ asRequest, isSettling }} />
    );

  return <PagedList items={rows} header={header} renderItem={renderRow} {...list} />;
}

const styles = StyleSheet.create({ heading: { marginTop: 4 } });
