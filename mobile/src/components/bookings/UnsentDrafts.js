// A draft that can no longer be sent stays readable until its writer discards it.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { CLOSED_STATES } from '@storage/rules';
import { useEffect } from 'react';
import {
  discardDraft,
  DRAFTED_ACTIONS,
  useArrivedDraft,
  useArrivedRequest,
} from '../../hooks/bookings';
import { photosOfCheck, requestDrafts } from '../../services/drafts/bookingDrafts';
import { showCount, showDate } from '../../utils/format';
import { PhotoStrip } from '../media';
import { Button, Notice, Row, Text } from '../ui';

/** What was entered in any of the booking's drafts, a line for each thing. */
const linesOf = (draft) =>
  [
    draft.areaText && `Area: ${draft.areaText} m²`,
    draft.valueText && `Declared value: ${draft.valueText} ${draft.rate?.currency ?? ''}`,
    draft.startDate && `From ${showDate(draft.startDate)}`,
    draft.endDate && `Until ${showDate(draft.endDate)}`,
    draft.visit?.date && `Visit on ${showDate(draft.visit.date)}`,
    draft.stars && showCount(draft.stars, 'star'),
    ...[draft.contents, draft.comment, draft.note, draft.sendBackNote, draft.newItem?.name],
    ...Object.values(draft.entries ?? {}).map(({ note }) => note),
  ].filter((line) => line?.trim?.());

export function DraftNotice({ draft, onDiscard, onContinue, ...notice }) {
  const lines = linesOf(draft);
  return (
    <Notice tone="neutral" icon="document-text" {...notice}>
      {lines.length > 0 && (
        <Text selectable variant="small">
          {lines.join('\n')}
        </Text>
      )}
      <PhotoStrip size={56} sources={photosOfCheck(draft)} label="Draft photo" />
      <Row wrap style={{ marginTop: 6 }}>
        {onContinue && (
          <Button pill variant="secondary" title="Continue request" onPress={onContinue} />
        )}
        <Button pill guarded variant="secondary" title="Discard draft" onPress={onDiscard} />
      </Row>
    </Notice>
  );
}

function UnsentRequest({ listingId, draft }) {
  const navigation = useNavigation();
  useArrivedRequest(listingId, draft, useIsFocused());
  const what = draft.missingFrom ? 'Unsent edits to your request' : 'Unsent request';
  return (
    <DraftNotice
      draft={draft}
      title={draft.title ? `${what} for ${draft.title}` : what}
      onContinue={() => navigation.navigate('BookingForm', { listingId })}
      onDiscard={() => void requestDrafts.drop(listingId)}
    />
  );
}

export function UnsentRequests() {
  const byKey = requestDrafts.useStore((store) => store.byKey);
  return Object.entries(byKey).map(([listingId, draft]) => (
    <UnsentRequest key={listingId} listingId={listingId} draft={draft} />
  ));
}

function SpentDraft({ id, action, isSpent }) {
  const { name, drafts } = DRAFTED_ACTIONS[action];
  const draft = drafts.useDraft(id);
  const isEmpty = linesOf(draft).length + photosOfCheck(draft).length === 0;
  useArrivedDraft(id, action, useIsFocused());
  useEffect(() => {
    if (isSpent && isEmpty) drafts.drop(id);
  }, [isSpent, isEmpty, drafts, id]);
  if (!isSpent || isEmpty) return null;
  const title = `Your ${name} draft can no longer be sent`;
  return <DraftNotice draft={draft} title={title} onDiscard={() => discardDraft(id, action)} />;
}

/** Those that a booking has moved past, say through a cancellation or by support. */
export function SpentDrafts({ booking: { id, listingId, state, checkInAt, actions } }) {
  const request = requestDrafts.useDraft(listingId);
  const isClosed = CLOSED_STATES.includes(state);
  const spent = {
    'check-in': isClosed || Boolean(checkInAt),
    'check-out': isClosed,
    propose: isClosed,
    rate: isClosed && !actions.includes('rate'),
  };
  return (
    <>
      {request.missingFrom === id && (
        <DraftNotice
          tone="warning"
          draft={request}
          title="These later edits are not in this request"
          message="Your first try had already arrived. To ask for this instead, cancel it and send the draft from Bookings."
          onDiscard={() => void requestDrafts.drop(listingId)}
        />
      )}
      {Object.entries(spent).map(([action, isSpent]) => (
        <SpentDraft key={action} id={id} action={action} isSpent={isSpent} />
      ))}
    </>
  );
}
