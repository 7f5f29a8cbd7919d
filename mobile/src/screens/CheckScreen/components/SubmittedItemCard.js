import { CHECK_NAMES, showItem } from '../../../components/bookings/bookingWords';
import { PhotoStrip } from '../../../components/media';
import { Badge, Card, Text } from '../../../components/ui';
import { PHOTO_SIZE } from '../CheckScreen.styles';
import { BeforeAndNow } from './BeforeAndNow';

export function SubmittedItemCard({ kind, item, atCheckIn }) {
  const evidence = (
    <>
      {item.missing && <Badge label="Reported missing" tone="danger" icon="alert-circle" />}
      {item.isCollected && <Badge label="Collected earlier" tone="neutral" />}
      <PhotoStrip
        size={PHOTO_SIZE}
        sources={item.photoUrls}
        label={`${CHECK_NAMES[kind]} photo of ${item.name}`}
      />
      {Boolean(item.note) && <Text variant="small">{`“${item.note}”`}</Text>}
    </>
  );
  return (
    <Card label={item.name}>
      <Text variant="strong">{showItem(item)}</Text>
      {kind === 'in' ? (
        evidence
      ) : (
        <BeforeAndNow name={item.name} atCheckIn={atCheckIn}>
          {evidence}
        </BeforeAndNow>
      )}
    </Card>
  );
}
