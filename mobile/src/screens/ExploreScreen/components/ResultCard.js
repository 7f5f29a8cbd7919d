import { View } from 'react-native';
import {
  coverPhotoOf,
  facilitiesOf,
  PRICE_UNIT,
  showPrice,
  SPACE_TYPE_LOOKS,
} from '../../../components/listings/labels';
import { Photo } from '../../../components/media';
import {
  Card,
  Column,
  Divider,
  Fill,
  Icon,
  RatingSummary,
  Row,
  Text,
  VerifiedBadge,
} from '../../../components/ui';
import { showArea, showNumber } from '../../../utils/format';
import { useStyles } from '../ExploreScreen.styles';
import { showHowFar } from '../searchOptions';

const factsOf = (listing, place) => [
  showHowFar(listing, place),
  ...(listing.isPinApproximate ? ['approximate location'] : []),
  `${showArea(listing.freeAreaM2)} free`,
];

/** A screen reader gets a button's name in place of its content. */
const describe = (listing, place) =>
  [
    listing.title,
    `${showPrice(listing)} ${PRICE_UNIT}`,
    SPACE_TYPE_LOOKS[listing.type].label,
    ...factsOf(listing, place),
    listing.ratingCount ? `rated ${showNumber(listing.ratingAvg)} out of 5` : 'no ratings yet',
    ...facilitiesOf(listing).map(({ label }) => label),
  ].join(', ');

export function ResultCard({ listing, place, onPress }) {
  const styles = useStyles();
  const type = SPACE_TYPE_LOOKS[listing.type];
  return (
    <Card flush label={describe(listing, place)} onPress={onPress}>
      <Photo
        isPublic
        thumbnail
        source={coverPhotoOf(listing)}
        icon={type.icon}
        style={styles.photo}
      />
      <Column gap={8} style={styles.cardBody}>
        <Row wrap align="flex-start" style={styles.headline}>
          <Column gap={2} style={styles.title}>
            <Text variant="strong" numberOfLines={2}>
              {listing.title}
            </Text>
            <Text variant="overline" tone="muted">
              {`${type.label} · ${listing.town}`}
            </Text>
          </Column>
          <View style={styles.price}>
            <Text variant="strong" tone="accent" style={styles.amount}>
              {showPrice(listing)}
            </Text>
            <Text variant="caption" tone="muted">
              {PRICE_UNIT}
            </Text>
          </View>
        </Row>
        <Row wrap spread>
          <Text variant="small" tone="neutral">
            {factsOf(listing, place).join(' · ')}
          </Text>
          <Row>
            {facilitiesOf(listing).map(({ value, icon }) => (
              <Icon key={value} name={icon} size={16} tone="neutral" />
            ))}
          </Row>
        </Row>
      </Column>
      <Divider />
      <Row wrap style={styles.cardFooter}>
        <Row style={styles.host}>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {listing.host.displayName}
          </Text>
          <VerifiedBadge user={listing.host} />
        </Row>
        <View>
          <RatingSummary average={listing.ratingAvg} count={listing.ratingCount} />
        </View>
      </Row>
    </Card>
  );
}

/** The short form that opens over the map. */
export function ResultPreview({ listing, place, onPress }) {
  const styles = useStyles();
  return (
    <Card label={describe(listing, place)} onPress={onPress} style={styles.preview}>
      <Photo isPublic thumbnail source={coverPhotoOf(listing)} style={styles.previewPhoto} />
      <Fill>
        <Text variant="strong" numberOfLines={1}>
          {listing.title}
        </Text>
        <Text variant="small" tone="muted">
          {factsOf(listing, place).join(' · ')}
        </Text>
        <RatingSummary average={listing.ratingAvg} count={listing.ratingCount} />
        <Text variant="caption" tone="muted">
          <Text variant="strong" tone="accent">
            {showPrice(listing)}
          </Text>
          {` ${PRICE_UNIT}`}
        </Text>
      </Fill>
    </Card>
  );
}
