import { PhotoStrip } from '../../../components/media';
import { Column, Fill, Row, Text } from '../../../components/ui';
import { PHOTO_SIZE, styles } from '../CheckScreen.styles';

const Caption = ({ children }) => (
  <Text variant="overline" tone="muted">
    {children}
  </Text>
);

/** The item's check-in photos on the left, and `children` beside them. */
export function BeforeAndNow({ name, atCheckIn, children }) {
  return (
    <Row align="flex-start" gap={12}>
      <Column gap={6} style={styles.earlier}>
        <Caption>At check-in</Caption>
        {atCheckIn ? (
          <PhotoStrip
            size={PHOTO_SIZE}
            sources={atCheckIn.photoUrls}
            label={`Check-in photo of ${name}`}
          />
        ) : (
          <Text variant="small" tone="muted">
            Added later, so no photo
          </Text>
        )}
      </Column>
      <Fill gap={6}>
        <Caption>Now</Caption>
        {children}
      </Fill>
    </Row>
  );
}
