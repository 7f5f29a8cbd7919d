import { boxesThatFit, coverageCap } from '@storage/rules';
import { AccessHours } from '../../../components/listings/AccessHours';
import { facilitiesOf, SPACE_TYPE_LOOKS } from '../../../components/listings/labels';
import {
  Card,
  Column,
  Fill,
  Icon,
  IconTile,
  Notice,
  RatingSummary,
  Row,
  Text,
} from '../../../components/ui';
import { showArea, showMoney, showNumber } from '../../../utils/format';
import { useStyles } from '../ListingDetailScreen.styles';

export function Headline({ listing, distance }) {
  return (
    <Column gap={4}>
      <Text variant="overline" tone="accent">
        {[SPACE_TYPE_LOOKS[listing.type].label, listing.town, distance].filter(Boolean).join(' · ')}
      </Text>
      <Text role="heading" aria-level={1} variant="figure">
        {listing.title}
      </Text>
      <RatingSummary average={listing.ratingAvg} count={listing.ratingCount} />
    </Column>
  );
}

function FactCard({ icon, tone, title, children }) {
  return (
    <Card>
      <Row align="flex-start" gap={12}>
        <IconTile icon={icon} tone={tone} />
        <Fill>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {children}
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}

export function AreaCard({ listing: { freeAreaM2, totalAreaM2 } }) {
  const boxes = boxesThatFit(freeAreaM2);
  return (
    <FactCard icon="resize" title={`${showArea(freeAreaM2)} free of ${showArea(totalAreaM2)}`}>
      {boxes > 1 && `Room for about ${showNumber(boxes)} moving boxes. `}
      Pay only for the area you book.
    </FactCard>
  );
}

export function InsuranceCard({ currency }) {
  const cap = showMoney(coverageCap(currency), currency);
  return (
    <FactCard icon="shield-checkmark" tone="success" title={`Insured up to ${cap}`}>
      Your declared value is covered from when the host confirms your check-in, until check-out.
    </FactCard>
  );
}

function TitledCard({ title, children }) {
  return (
    <Card label={title}>
      <Text variant="heading">{title}</Text>
      {children}
    </Card>
  );
}

export function AboutCards({ listing }) {
  const styles = useStyles();
  const facilities = facilitiesOf(listing);
  return (
    <>
      {Boolean(listing.description) && (
        <TitledCard title="About this space">
          <Text tone="neutral">{listing.description}</Text>
        </TitledCard>
      )}
      <TitledCard title="Facilities">
        <Row wrap gap={12}>
          {facilities.map(({ value, icon, label }) => (
            <Row key={value} style={styles.facility}>
              <Icon name={icon} tone="accent" />
              <Text variant="label">{label}</Text>
            </Row>
          ))}
          {facilities.length === 0 && <Text tone="muted">The host lists none.</Text>}
        </Row>
      </TitledCard>
      <TitledCard title="Access hours">
        <AccessHours slots={listing.accessHours} />
      </TitledCard>
      <TitledCard title="Location">
        <Column gap={2}>
          <Text>{listing.address}</Text>
          <Text variant="small" tone="muted">
            {listing.isExactLocation
              ? 'Only the host and tenants with an accepted booking see this address.'
              : 'You get the exact address once the host accepts your booking.'}
          </Text>
        </Column>
        {listing.isPinApproximate && (
          <Notice
            tone="warning"
            title="The location is approximate"
            message="The host has set no exact pin, so the real distance may differ by several kilometres."
          />
        )}
      </TitledCard>
    </>
  );
}
