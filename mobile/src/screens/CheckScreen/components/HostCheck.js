import { useNavigation } from '@react-navigation/native';
import { formatInstant, MAX_HOST_CHECK_PHOTOS } from '@storage/rules';
import { useState } from 'react';
import { CHECK_NAMES, nameOf } from '../../../components/bookings/bookingWords';
import { FailureNotice } from '../../../components/bookings/FailureNotice';
import { ZoneNote } from '../../../components/bookings/ZoneNote';
import { MediaField, TextField } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { Button, Card, Column, Notice, Row, Section, Text } from '../../../components/ui';
import { lastSubmission, submittedItemsById, useHostCheck } from '../../../hooks/bookings';
import { useOfflineReason } from '../../../hooks/useOnline';
import { showToast } from '../../../device/toast';
import { byName } from '../../../utils/byName';
import { showCount, showMoney } from '../../../utils/format';
import { styles } from '../CheckScreen.styles';
import { ItemList } from './ItemList';
import { SendBackSheet } from './SendBackSheet';
import { SubmittedItemCard } from './SubmittedItemCard';

const WORDS = {
  in: {
    photoHint: 'Show the items in your space.',
    effect: ({ hostPayout, currency }) =>
      `Confirming starts the insurance and sends your first payout of ${showMoney(hostPayout, currency)}.`,
  },
  out: {
    photoHint: 'Show the emptied space.',
    effect: () => 'Confirming ends the booking, its rent and its insurance, and frees the area.',
  },
};

function SubmissionIntro({ booking, submission: { items, note, at } }) {
  const tenant = nameOf(booking, 'tenant');
  const missing = items.filter((item) => item.missing).length;
  return (
    <Column>
      <Column gap={4}>
        <Text variant="heading">{`${tenant}'s photos`}</Text>
        <Text variant="small" tone="muted">
          {`${showCount(items.length, 'item')}, sent ${formatInstant(at, booking.timeZone)}. Check them against what you see.`}
        </Text>
      </Column>
      <ZoneNote timeZone={booking.timeZone} />
      {missing > 0 && (
        <Notice
          tone="warning"
          message={`${tenant} reports ${showCount(missing, 'item')} missing.`}
        />
      )}
      {Boolean(note) && <Notice tone="neutral" icon="chatbubble" message={`“${note}”`} />}
    </Column>
  );
}

export function HostCheck({ booking, kind }) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const check = useHostCheck(booking, kind);
  const [isSendingBack, setIsSendingBack] = useState(false);
  const submission = lastSubmission(booking, kind);
  const atCheckIn = submittedItemsById(booking, 'in');
  const submitted = submittedItemsById(booking, kind);
  const collected = [...atCheckIn.values()]
    .filter(({ id }) => !submitted.has(id))
    .map((item) => ({ ...item, photoUrls: [], note: null, isCollected: true }));
  const checkName = CHECK_NAMES[kind];
  const reason =
    offlineReason ?? (check.photos.length === 0 && 'Add a photo of your own to confirm');

  function finish(title) {
    showToast(title);
    if (navigation.isFocused()) navigation.goBack();
  }

  function finishSendBack() {
    check.change({ sendBackNote: '' });
    finish('Photos sent back');
  }

  const ownPart = (
    <Section title="Your confirmation">
      <Card>
        <MediaField
          label="Your photo"
          hint={WORDS[kind].photoHint}
          value={check.photos}
          max={MAX_HOST_CHECK_PHOTOS}
          onChange={(photos) => check.change({ photos })}
        />
        <TextField
          multiline
          optional
          label="Note"
          value={check.note}
          error={check.noteProblem}
          onChangeText={(note) => check.change({ note })}
          style={styles.shortNote}
        />
      </Card>
    </Section>
  );

  const footer = (
    <>
      <FailureNotice
        error={check.failure}
        whenUnanswered="We couldn't send this. Your photo is kept, so try again."
      />
      <Row wrap gap={12}>
        <Button
          variant="secondary"
          title="Send back"
          disabled={Boolean(offlineReason)}
          onPress={() => setIsSendingBack(true)}
          style={styles.narrow}
        />
        <Button
          title={`Confirm ${checkName.toLowerCase()}`}
          disabled={Boolean(reason || check.noteProblem)}
          onPress={() => check.submit(() => finish(`${checkName} confirmed`))}
          style={styles.wide}
        />
      </Row>
      <Text center aria-live="polite" variant="caption" tone="muted">
        {reason || WORDS[kind].effect(booking)}
      </Text>
    </>
  );

  return (
    <Screen modal scroll={false} title={checkName} footer={footer}>
      <ItemList
        rows={[...submission.items].sort(byName).concat(collected)}
        renderRow={(item) => (
          <SubmittedItemCard kind={kind} item={item} atCheckIn={atCheckIn.get(item.id)} />
        )}
        header={<SubmissionIntro booking={booking} submission={submission} />}
        footer={ownPart}
      />
      {isSendingBack && (
        <SendBackSheet
          booking={booking}
          note={check.sendBackNote}
          onChange={(sendBackNote) => check.change({ sendBackNote })}
          onSent={finishSendBack}
          onClose={() => setIsSendingBack(false)}
        />
      )}
    </Screen>
  );
}
