import { describeContents, estimateRoom, FOOTPRINT_ESTIMATES, MAX_OF_A_KIND } from '@storage/rules';
import { View } from 'react-native';
import { Button, Column, Fill, IconButton, Row, Sheet, Text } from '../../../components/ui';
import { areaAsText, showArea, showNumber } from '../../../utils/format';
import { PLAN_SIZE, useStyles } from '../BookingFormScreen.styles';

const LETTER = { width: 7.5, height: 18 };
const LARGEST_SCALE = 1.2;

function FloorPlan({ room }) {
  const styles = useStyles();
  const scale = Math.min(
    PLAN_SIZE.width / room.width,
    PLAN_SIZE.height / room.depth,
    LARGEST_SCALE,
  );
  const sizeOf = ({ width, depth }) => ({ width: width * scale, height: depth * scale });
  const fitsName = ({ kind, width, depth }) =>
    width * scale > (kind.length + 1) * LETTER.width && depth * scale > LETTER.height;

  return (
    <View
      accessible
      role="img"
      aria-label="Your things from above"
      style={[styles.floor, sizeOf(room)]}
    >
      {room.piles.map((pile, index) => (
        <View
          key={index}
          style={[styles.pile, sizeOf(pile), { left: pile.x * scale, top: pile.y * scale }]}
        >
          {fitsName(pile) && (
            <Text variant="caption" tone="onFill" allowFontScaling={false}>
              {pile.kind}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function Counter({ many, count = 0, onChange }) {
  const styles = useStyles();
  const name = many[0].toUpperCase() + many.slice(1);
  return (
    <Row gap={4} role="group" aria-label={`${name}: ${count}`}>
      <Fill>
        <Text>{name}</Text>
      </Fill>
      <IconButton
        variant="filled"
        icon="remove"
        label={`Fewer ${many}`}
        disabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <Text
        center
        aria-live="polite"
        variant="strong"
        tone={count ? 'text' : 'muted'}
        style={styles.count}
      >
        {count}
      </Text>
      <IconButton
        variant="filled"
        icon="add"
        label={`More ${many}`}
        disabled={count === MAX_OF_A_KIND}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}

/** The count takes the place of an earlier count, and never of what the tenant has typed. */
function withCount({ contents, counted = '' }, words) {
  if (counted && contents.includes(counted)) return contents.replace(counted, words);
  return [contents.trim(), words].filter(Boolean).join('\n');
}

function describeFit(room, freeAreaM2) {
  if (!room) return 'Count your things to see how they fit.';
  if (room.areaM2 > freeAreaM2) return `This space has only ${showArea(freeAreaM2)} free.`;
  return `An estimate: about ${showNumber(room.width / 100)} × ${showNumber(room.depth / 100)} m, stacked.`;
}

export function RoomSheet({ values, freeAreaM2, onChange, onClose }) {
  const styles = useStyles();
  const { counts } = values;
  const room = estimateRoom(counts);

  function fillIn() {
    const counted = describeContents(counts);
    onChange({ areaText: areaAsText(room.areaM2), contents: withCount(values, counted), counted });
    onClose();
  }

  const footer = (
    <>
      <Column gap={8} style={styles.plan}>
        {room && <FloorPlan room={room} />}
        <Text center variant="caption" tone={room?.areaM2 > freeAreaM2 ? 'danger' : 'neutral'}>
          {describeFit(room, freeAreaM2)}
        </Text>
      </Column>
      <Button
        title={room ? `Use ${showArea(room.areaM2)}` : 'Use this area'}
        disabled={!room}
        onPress={fillIn}
      />
    </>
  );

  return (
    <Sheet visible title="How much room do I need?" footer={footer} onClose={onClose}>
      <Column gap={8}>
        {FOOTPRINT_ESTIMATES.map(({ kind, many }) => (
          <Counter
            key={kind}
            many={many}
            count={counts[kind]}
            onChange={(count) => onChange({ counts: { ...counts, [kind]: count } })}
          />
        ))}
      </Column>
    </Sheet>
  );
}
