import { useNavigation } from '@react-navigation/native';
import { MAX_HOST_CHECK_PHOTOS } from '@storage/rules';
import { useState } from 'react';
import { CHECK_NAMES } from '../../../components/bookings/bookingWords';
import { FailureNotice } from '../../../components/bookings/FailureNotice';
import { MediaField, TextField } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { Button, Card, Column, Row, Text } from '../../../components/ui';
import { lastSubmission, submittedItemsById, useHostCheck } from '../../../hooks/bookings';
import { useOfflineReason } from '../../../hooks/useOnline';
import { showToast } from '../../../device/toast';
import { byName } from '../../../utils/byName';
import { showMoney } from '../../../utils/format';
import { styles } from '../CheckScreen.styles';
import { ItemList } from './ItemList';
import { SendBackSheet } from './SendBackSheet';
import { SubmissionIntro } from './SubmissionIntro';
import { SubmittedItemTile, TILES_PER_ROW } from './SubmittedItemTile';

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

  // The host's own photo comes first, so that it is in reach however long the grid is.
  const header = (
    <Column gap={16}>
      <Card>
        <MediaField
          label="Your photo"
          hint={WORDS[kind].photoHint}
          value={check.photos}
          max={MAX_HOST_CHECK_PHOTOS}
          onChange={(photos) => check.change({ photos })}
        />
      </Card>
      <SubmissionIntro booking={booking} submission={submission} />
    </Column>
  );

  const noteField = (
    <TextField
      multiline
      optional
      label="Note"
      value={check.note}
      error={check.noteProblem}
      onChangeText={(note) => check.change({ note })}
      style={styles.shortNote}
    />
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
          <SubmittedItemTile kind={kind} item={item} atCheckIn={atCheckIn.get(item.id)} />
        )}
        columns={TILES_PER_ROW[kind]}
        header={header}
        footer={noteField}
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
