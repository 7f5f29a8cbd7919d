import { useState } from 'react';
import { CHECK_NAMES, showItem } from '../../../components/bookings/bookingWords';
import { MediaViewer, Photo } from '../../../components/media';
import { Column, Fill, Row, Text, Touchable } from '../../../components/ui';
import { showCount } from '../../../utils/format';
import { styles } from '../CheckScreen.styles';

/** A check-out tile sets two photos side by side, so it needs more width. */
export const TILES_PER_ROW = { in: 3, out: 2 };

const ABSENCES = {
  missing: { words: 'Reported missing', tone: 'danger', icon: 'alert-circle-outline' },
  deleted: { words: 'Deleted from the list', tone: 'warning', icon: 'trash-outline' },
  isCollected: { words: 'Collected earlier', tone: 'neutral', icon: 'exit-outline' },
};

function Cover({ kind, name, sources = [], icon }) {
  const [index, setIndex] = useState(null);
  const label = `${CHECK_NAMES[kind]} photo of ${name}`;
  const photo = <Photo thumbnail source={sources[0]} icon={icon} style={styles.square} />;
  if (sources.length === 0) return <Fill>{photo}</Fill>;
  return (
    <Fill>
      <Touchable aria-label={`${label}, 1 of ${sources.length}`} onPress={() => setIndex(0)}>
        {photo}
      </Touchable>
      <MediaViewer sources={sources} index={index} label={label} onClose={() => setIndex(null)} />
    </Fill>
  );
}

export function SubmittedItemTile({ kind, item, atCheckIn }) {
  const { name, photoUrls, note } = item;
  const absence = ABSENCES[Object.keys(ABSENCES).find((flag) => item[flag])];
  const remarks = [
    absence && [absence.words, absence.tone],
    kind === 'out' && !atCheckIn && ['Added after check-in', 'neutral'],
    photoUrls.length > 1 && [showCount(photoUrls.length, 'photo'), 'neutral'],
    note && [`“${note}”`, 'text'],
  ];
  return (
    <Column
      role="group"
      aria-label={name}
      gap={4}
      style={[styles.tile, { width: `${100 / TILES_PER_ROW[kind]}%` }]}
    >
      <Row gap={2}>
        {kind === 'out' && (
          <Cover kind="in" name={name} sources={atCheckIn?.photoUrls} icon="add" />
        )}
        <Cover kind={kind} name={name} sources={photoUrls} icon={absence?.icon} />
      </Row>
      <Text variant="label" numberOfLines={2}>
        {showItem(item)}
      </Text>
      {remarks.filter(Boolean).map(([words, tone]) => (
        <Text key={words} variant="caption" tone={tone}>
          {words}
        </Text>
      ))}
    </Column>
  );
}
