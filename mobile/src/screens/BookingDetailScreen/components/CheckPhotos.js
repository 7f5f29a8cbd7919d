import { formatInstant } from '@storage/rules';
import { Fragment, useState } from 'react';
import { actorName, CHECK_NAMES, showItem } from '../../../components/bookings/bookingWords';
import { QueryView } from '../../../components/data';
import { PhotoStrip } from '../../../components/media';
import { Badge, Button, Column, Divider, Fill, Row, Text } from '../../../components/ui';
import { useCheckEvent } from '../../../hooks/bookings';
import { byName } from '../../../utils/byName';
import { styles } from '../BookingDetailScreen.styles';
import { Fold } from './Fold';
import { Latest } from './Latest';

function ItemEvidence({ item, checkName }) {
  return (
    <Row align="flex-start" gap={12}>
      <Fill gap={4}>
        <Text variant="small">{showItem(item)}</Text>
        {item.missing && <Badge label="Missing" tone="danger" />}
        {item.deleted && <Badge label="Deleted" tone="warning" />}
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

function SubmittedItems({ event: { kind, items } }) {
  return (
    <Latest rows={[...items].sort(byName).reverse()} count={4} noun="items">
      {(shown) =>
        shown.map((item) => (
          <ItemEvidence key={item.id} item={item} checkName={CHECK_NAMES[kind]} />
        ))
      }
    </Latest>
  );
}

function FetchedItems({ booking, event }) {
  const query = useCheckEvent(booking.id, event.id);
  return <QueryView query={query}>{(whole) => <SubmittedItems event={whole} />}</QueryView>;
}

function Evidence({ booking, event }) {
  const [isWanted, setIsWanted] = useState(false);
  if (event.actor !== 'tenant') {
    const label = `The host's ${CHECK_NAMES[event.kind].toLowerCase()} photo`;
    return <PhotoStrip size={56} sources={event.photoUrls} label={label} />;
  }
  if (!event.superseded) return <SubmittedItems event={event} />;
  if (isWanted) return <FetchedItems booking={booking} event={event} />;
  return (
    <Button pill variant="ghost" title="Show these photos" onPress={() => setIsWanted(true)} />
  );
}

function CheckRecord({ booking, event, wasReplaced }) {
  const { kind, actor, note, at } = event;
  return (
    <Column>
      <Row align="flex-start">
        <Fill>
          <Text variant="label">
            {`${CHECK_NAMES[kind]} ${actor === 'tenant' ? 'photos' : 'confirmation'}`}
          </Text>
          <Text variant="caption" tone="muted">
            {`${formatInstant(at, booking.timeZone)} · ${actorName(booking, actor)}`}
          </Text>
        </Fill>
        {wasReplaced && <Badge label="Sent back" tone="warning" />}
      </Row>
      <Evidence booking={booking} event={event} />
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
  return (
    <Fold icon="camera-outline" title="Check photos">
      {booking.checkEvents.map((event, index) => (
        <Fragment key={event.id}>
          {index > 0 && <Divider />}
          <CheckRecord booking={booking} event={event} wasReplaced={wasSentBack(booking, index)} />
        </Fragment>
      ))}
    </Fold>
  );
}
