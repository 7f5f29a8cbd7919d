import { DOCUMENTS, HAND_OVER_LABEL, shareDocument } from '../../services/documents';
import { MenuCard, MenuRow } from '../ui';

const LOOKS = {
  statement: { icon: 'receipt-outline', subtitle: 'Terms and payments' },
  cover: { icon: 'ribbon-outline', subtitle: 'Limits, dates and items' },
  claim: { icon: 'folder-open-outline', subtitle: 'This claim and its progress' },
};

/** `subject` is the booking or the claim that the document is about. */
export function DocumentEntry({ kind, subject }) {
  return (
    <MenuRow
      {...LOOKS[kind]}
      title={DOCUMENTS[kind].title}
      value={HAND_OVER_LABEL}
      onPress={() => shareDocument(kind, subject)}
    />
  );
}

export function BookingDocuments({ booking }) {
  return (
    <MenuCard>
      {Boolean(booking.checkInAt) && <DocumentEntry kind="cover" subject={booking} />}
      <DocumentEntry kind="statement" subject={booking} />
    </MenuCard>
  );
}
