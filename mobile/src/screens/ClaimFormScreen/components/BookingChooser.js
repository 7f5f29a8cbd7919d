import { coverageOf } from '@storage/rules';
import { EmptyState, PagedList } from '../../../components/data';
import { explainNoClaim } from '../../../components/insurance/coverageWords';
import { Screen } from '../../../components/layout';
import { Photo } from '../../../components/media';
import { Card, Fill, Icon, Row, Text } from '../../../components/ui';
import { useBookingGroups } from '../../../hooks/bookings';
import { useNow } from '../../../hooks/useNow';
import { showDate, showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';
import { FORM_TITLE } from '../steps';
import { StepQuestion } from './StepQuestion';

function describeOpening(booking, now) {
  const { remaining, claimDeadline } = coverageOf(booking, now);
  const until = claimDeadline ? `, until ${showDate(claimDeadline)}` : '';
  return `You can claim up to ${showMoney(remaining, booking.currency)}${until}`;
}

function BookingChoice({ booking, now, onChoose }) {
  const styles = useStyles();
  const obstacle = explainNoClaim(booking, now);
  const { title, photoUrl, town } = booking.listing;
  const standing = obstacle?.title ?? describeOpening(booking, now);

  return (
    <Card label={`${title}: ${standing}`} onPress={obstacle ? undefined : () => onChoose(booking)}>
      <Row gap={12}>
        <Photo thumbnail source={photoUrl} style={styles.listingPhoto} />
        <Fill>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {[town, `from ${showDate(booking.startDate)}`].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="label" tone={obstacle ? 'warning' : 'success'}>
            {standing}
          </Text>
        </Fill>
        {!obstacle && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Row>
      {obstacle && (
        <Text variant="small" tone="muted">
          {obstacle.message}
        </Text>
      )}
    </Card>
  );
}

export function BookingChooser({ onChoose }) {
  const now = useNow();
  const { query, groups } = useBookingGroups('tenant');
  const isClaimable = (booking) => !explainNoClaim(booking, now);
  const claimableFirst = groups
    .flatMap(({ bookings }) => bookings)
    .sort((a, b) => isClaimable(b) - isClaimable(a));

  return (
    <Screen modal scroll={false} title={FORM_TITLE}>
      <PagedList
        query={query}
        items={claimableFirst}
        header={claimableFirst.length > 0 && <StepQuestion question="Which booking is it for?" />}
        renderItem={({ item }) => <BookingChoice booking={item} now={now} onChoose={onChoose} />}
        empty={
          <EmptyState
            icon="shield-outline"
            title="Nothing is insured yet"
            message="Book a space and check your things in. You can claim from the moment the host confirms it."
          />
        }
      />
    </Screen>
  );
}
