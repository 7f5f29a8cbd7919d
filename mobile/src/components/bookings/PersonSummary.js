import { Avatar, Fill, RatingSummary, Row, Text, VerifiedBadge } from '../ui';
import { nameOf, otherRole } from './bookingWords';

/** The other side of the booking, with what there is to trust them by. */
export function PersonSummary({ booking, children }) {
  const role = otherRole(booking);
  const person = booking[role];
  return (
    <Row gap={12}>
      <Avatar user={person} size={48} />
      <Fill gap={4}>
        <Text variant="strong">{nameOf(booking, role)}</Text>
        <Row wrap>
          <RatingSummary average={person.ratingAvg} count={person.ratingCount} />
          <VerifiedBadge user={person} />
        </Row>
      </Fill>
      {children}
    </Row>
  );
}
