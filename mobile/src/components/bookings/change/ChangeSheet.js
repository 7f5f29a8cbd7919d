import { changesTerms } from '@storage/rules';
import { useState } from 'react';
import { showToast } from '../../../device/toast';
import { useBookingChange } from '../../../hooks/bookings';
import { TextField } from '../../form';
import { Button, Notice, Segmented } from '../../ui';
import { nameOf, otherRole, visitName } from '../bookingWords';
import { ActionSheet } from '../sheets/ActionSheet';
import { ZoneNote } from '../ZoneNote';
import { AreaField, DateFields, VisitFields } from './ChangeFields';
import { ChangePreview } from './ChangePreview';
import { OpenProposal } from './OpenProposal';

function topicsOf(booking) {
  const visit = { value: 'visit', label: visitName(booking), Fields: VisitFields };
  if (booking.changeBlocker) return [visit];
  return [
    { value: 'dates', label: 'Dates', Fields: DateFields },
    ...(booking.checkInAt ? [{ value: 'area', label: 'Area', Fields: AreaField }] : []),
    visit,
  ];
}

function likeliestTopic({ proposal, checkInAt, endDate }) {
  if (proposal && !changesTerms(proposal)) return 'visit';
  return proposal?.areaM2 || (checkInAt && !endDate) ? 'area' : 'dates';
}

function ProposalForm({ booking, firstTopic = likeliestTopic(booking), onSwitch, onClose }) {
  const form = useBookingChange(booking);
  const [chosen, setChosen] = useState(firstTopic);
  const topics = topicsOf(booking);
  const topic = topics.find(({ value }) => value === chosen) ?? topics[0];
  const other = nameOf(booking, otherRole(booking));
  const [problem] = Object.values(form.problems);
  const isUnchanged = !form.preview || !form.isTouched;

  function finish() {
    form.discard();
    showToast('Proposal sent', { message: `Nothing changes until ${other} accepts.` });
  }

  return (
    <ActionSheet
      booking={booking}
      action="propose"
      body={form.body}
      title="Change booking"
      confirmLabel="Send proposal"
      disabledReason={problem?.message ?? (isUnchanged && 'Change something to propose it')}
      onDone={finish}
      onClose={onClose}
    >
      {booking.changeBlocker ? (
        <Notice tone="neutral" message={booking.changeBlocker.message} />
      ) : (
        <Segmented
          label="What to change"
          options={topics}
          value={topic.value}
          onChange={setChosen}
        />
      )}
      <topic.Fields booking={booking} form={form} onSwitch={onSwitch} />
      <ZoneNote timeZone={booking.timeZone} />
      {form.preview && <ChangePreview booking={booking} preview={form.preview} />}
      {booking.proposal && <Notice tone="neutral" message="This replaces the open proposal." />}
      <TextField
        optional
        label="Note"
        placeholder={topic.value === 'visit' ? 'Who is coming?' : undefined}
        value={form.values.note}
        error={form.problems.note}
        onChangeText={(note) => form.change({ note })}
      />
      {form.isTouched && (
        <Button pill guarded variant="ghost" title="Start over" onPress={form.discard} />
      )}
    </ActionSheet>
  );
}

/** Opens on the open proposal if there is one, and otherwise on the form for a new one. */
export function ChangeSheet({ booking, topic, onSwitch, onClose }) {
  const [isEditing, setIsEditing] = useState(!booking.proposal);
  return isEditing ? (
    <ProposalForm booking={booking} firstTopic={topic} onSwitch={onSwitch} onClose={onClose} />
  ) : (
    <OpenProposal booking={booking} onEdit={() => setIsEditing(true)} onClose={onClose} />
  );
}
