import { formatInstant } from '@storage/rules';
import { Fragment } from 'react';
import { actorName, CHECK_NAMES, showItem } from '../../../components/bookings/bookingWords';
import { PhotoStrip } from '../../../components/media';
import { Badge, Card, Column, Divider, Fill, Row, Section, Text } from '../../../components/ui';
import { byName } from '../../../utils/byName';
import { styles } from '../BookingDetailScreen.styles';
import { Latest } from './Latest';

function ItemEvidence({ item, checkName }) {
  return (
    <Row align="flex-start" gap={12}>
      <Fill gap={4}>
        <Text variant="small">{showItem(item)}</Text>
        {item.missing && <Badge label="Missing" tone="danger" />}
        {Boolean(item.note) && <Text variant="small" tone="muted">{`“${item.note}”`}</Text>}
      </Fill>
      <Column style={styles.itemPhotos}>
        <PhotoStrip
          size={56}
          sources={item.photoUrls}
          label={`${checkName} photo of ${item.name}`}
        />
      </Column>
    </Row>
  );
}

function CheckRecord({ booking, event, wasReplaced }) {
  const { kind, actor, items, photoUrls, note, at } = event;
  const checkName = CHECK_NAMES[kind];
  const isSubmission = actor === 'tenant';
  return (
    <Column>
      <Row align="flex-start">
        <Fill>
          <Text variant="label">{`${checkName} ${isSubmission ? 'photos' : 'confirmation'}`}</Text>
          <Text variant="caption" tone="muted">
            {`${formatInstant(at, booking.timeZone)} · ${actorName(booking, actor)}`}
          </Text>
        </Fill>
        {wasReplaced && <Badge label="Sent back" tone="warning" />}
      </Row>
      {isSubmission ? (
        <Latest rows={[...items].sort(byName).reverse()} count={4} noun="items">
          {(shown) =>
            shown.map((item) => <ItemEvidence key={item.id} item={item} checkName={checkName} />)
          }
        </Latest>
      ) : (
        <PhotoStrip
          size={56}
          sources={photoUrls}
          label={`The host's ${checkName.toLowerCase()} photo`}
        />
      )}
      {Boolean(note) && <Text variant="small" tone="muted">{`“${note}”`}</Text>}
    </Column>
  );
}

function wasSentBack({ checkEvents, timeline }, index) {
  const [event, next] = checkEvents.slice(index);
  const isBeforeNext = (at) => !next || at <= next.at;
  return timeline.some(({ type, at }) => type === 'sent_back' && at > event.at && isBeforeNext(at));
}

export function CheckPhotos({ booking }) {
  if (booking.checkEvents.length === 0) return null;
  return (
    <Section title="Check photos">
      <Card label="Check photos">
        {booking.checkEvents.map((event, index) => (
          <Fragment key={event.id}>
            {index > 0 && <Divider />}
            <CheckRecord
              booking={booking}
              event={event}
              wasReplaced={wasSentBack(booking, index)}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
