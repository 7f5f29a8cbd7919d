import { coverPhotoOf, PRICE_UNIT, showPrice } from '../../../components/listings/labels';
import { Photo } from '../../../components/media';
import { Fill, Row, Text } from '../../../components/ui';
import { useStyles } from '../BookingFormScreen.styles';

export function SpaceSummary({ listing }) {
  const styles = useStyles();
  return (
    <Row gap={12}>
      <Photo thumbnail source={coverPhotoOf(listing)} style={styles.photo} />
      <Fill>
        <Text variant="strong">{listing.title}</Text>
        <Text variant="small" tone="muted">
          {`${showPrice(listing)} ${PRICE_UNIT} · ${listing.town}`}
        </Text>
      </Fill>
    </Row>
  );
}
