import { formatInstant } from '@storage/rules';
import {
  ClaimFiles,
  ClaimFlags,
  ClaimLines,
  IncidentFacts,
} from '../../../components/insurance/ClaimParts';
import { Card, Divider, Section, Text, Timeline, ValueRow } from '../../../components/ui';
import { showMoney, showZone } from '../../../utils/format';

const TONES = {
  reviewing: 'warning',
  question: 'warning',
  approved: 'success',
  paid: 'success',
  rejected: 'danger',
  withdrawn: 'muted',
};

function toEntry(event, { currency, timeZone, documentNames }) {
  const { id, type, label, at, note, amount, reference, photoUrls, documentUrls } = event;
  const words = [note, reference && `Payment reference: ${reference}`].filter(Boolean).join('\n');
  const hasContent = Boolean(words || photoUrls?.length || documentUrls?.length);
  const content = hasContent && (
    <>
      {Boolean(words) && (
        <Text selectable variant="small">
          {words}
        </Text>
      )}
      <ClaimFiles
        photos={photoUrls}
        documents={documentUrls}
        names={documentNames}
        label="Evidence photo"
        size={56}
      />
    </>
  );
  const title = amount ? `${label} · ${showMoney(amount, currency)}` : label;
  return { id, title, subtitle: formatInstant(at, timeZone), tone: TONES[type], content };
}

export function ClaimHistory({ claim }) {
  return (
    <Section title="Progress">
      <Card label="Timeline">
        <Timeline entries={claim.timeline.map((event) => toEntry(event, claim))} />
        <Text variant="caption" tone="muted">
          {`Times follow the clock at the space (${showZone(claim.timeZone)}).`}
        </Text>
      </Card>
    </Section>
  );
}

export function ClaimContents({ claim }) {
  const { lines, currency } = claim;
  const advise = claim.actions.includes('evidence');
  const itemsWithoutLine = claim.items
    .filter(({ id }) => !lines.some(({ itemId }) => itemId === id))
    .map((item) => ({ ...item, item, checkInPhotoUrls: item.photoUrls }));

  return (
    <Section title="What you reported">
      <Card>
        <IncidentFacts claim={claim} />
        <ClaimFlags flags={claim.flags} advise={advise} />
        <ClaimFiles
          photos={claim.photoUrls}
          documents={claim.documentUrls}
          names={claim.documentNames}
          label="Claim photo"
        />
      </Card>
      {lines.length + itemsWithoutLine.length > 0 && (
        <Card label="Claimed items">
          <ClaimLines isItemised lines={lines} currency={currency} advise={advise} />
          <ClaimLines lines={itemsWithoutLine} currency={currency} advise={advise} />
          <Divider />
          <ValueRow strong label="Claimed" value={showMoney(claim.amount, currency)} />
        </Card>
      )}
    </Section>
  );
}
