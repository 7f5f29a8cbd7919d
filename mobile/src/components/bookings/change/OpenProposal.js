import { formatInstant, previewChange } from '@storage/rules';
import { useState } from 'react';
import { showToast } from '../../../device/toast';
import { useBookingAction } from '../../../hooks/bookings';
import { useNow } from '../../../hooks/useNow';
import { useOfflineReason } from '../../../hooks/useOnline';
import { Button, Notice, Row, Sheet, Text } from '../../ui';
import { nameOf, otherRole } from '../bookingWords';
import { ZoneNote } from '../ZoneNote';
import { ChangePreview } from './ChangePreview';

const ANSWERS = {
  'accept-proposal': { title: 'Accept proposal', variant: 'primary', done: 'Agreed' },
  'decline-proposal': { title: 'Decline', variant: 'danger', done: 'Proposal declined' },
  'withdraw-proposal': { title: 'Withdraw', variant: 'danger', done: 'Proposal withdrawn' },
};
const SHARED_WIDTH = { flexGrow: 1 };

function AnswerButton({ booking, action, onDone, onFailed }) {
  const { title, variant, done } = ANSWERS[action];
  const { mutateAsync: send } = useBookingAction(booking.id, action);
  const offlineReason = useOfflineReason();

  function finish() {
    showToast(done, { tone: variant === 'primary' ? 'success' : 'info' });
    onDone();
  }

  return (
    <Button
      title={title}
      variant={variant}
      disabledReason={booking.blockedActions[action]?.message ?? offlineReason}
      onPress={() => send({ proposalId: booking.proposal.id }).then(finish, onFailed)}
      style={SHARED_WIDTH}
    />
  );
}

export function OpenProposal({ booking, onEdit, onClose }) {
  const now = useNow();
  const { proposal, role, timeZone } = booking;
  const [failure, setFailure] = useState(null);
  // Nobody may accept a proposal that took this one's place while they were reading.
  const [readId, setReadId] = useState(proposal?.id);

  if (!proposal || proposal.id !== readId) {
    const action = proposal && { title: 'Show it', onPress: () => setReadId(proposal.id) };
    const message = proposal
      ? 'A new proposal has replaced this one.'
      : 'This proposal is no longer open.';
    return (
      <Sheet visible title="Change booking" onClose={onClose}>
        <Notice message={message} action={action} />
      </Sheet>
    );
  }

  const isMine = proposal.proposedBy === role;
  const other = nameOf(booking, otherRole(booking));
  const deadline = formatInstant(proposal.expiresAt, timeZone);
  const answer = (action) => (
    <AnswerButton booking={booking} action={action} onDone={onClose} onFailed={setFailure} />
  );
  const footer = (
    <>
      {failure && <Notice tone="danger" message={failure.message} />}
      {!isMine && answer('accept-proposal')}
      <Row wrap align="flex-start">
        {answer(isMine ? 'withdraw-proposal' : 'decline-proposal')}
        <Button
          variant="secondary"
          title={isMine ? 'Edit' : 'Suggest another'}
          onPress={onEdit}
          style={SHARED_WIDTH}
        />
      </Row>
    </>
  );

  return (
    <Sheet visible title="Change booking" footer={footer} onClose={onClose}>
      <Text tone="neutral">
        {isMine
          ? `Nothing changes unless ${other} accepts by ${deadline}.`
          : `${other} proposes this. Nothing changes unless you accept by ${deadline}.`}
      </Text>
      {Boolean(proposal.note) && (
        <Notice tone="neutral" icon="chatbubble" message={`“${proposal.note}”`} />
      )}
      <ChangePreview booking={booking} preview={previewChange(booking, proposal, now)} />
      <ZoneNote timeZone={timeZone} />
    </Sheet>
  );
}
