import { ClaimedItem } from '../../../components/insurance/ClaimedItem';
import { causeLabel } from '../../../components/insurance/claimWords';
import { PhotoStrip } from '../../../components/media';
import { Card, Divider, Section, Text, ValueRow } from '../../../components/ui';
import { showDate } from '../../../utils/format';

export function ClaimContents({ claim }) {
  return (
    <Section title="What you reported">
      <Card>
        <ValueRow label="Date" value={showDate(claim.incidentDate)} />
        {claim.cause && <ValueRow label="Cause" value={causeLabel(claim.cause)} />}
        {claim.policeReference && (
          <ValueRow label="Police reference" value={claim.policeReference} />
        )}
        <Text selectable>{claim.description}</Text>
        <PhotoStrip sources={claim.photoUrls} label="Claim photo" />
        {claim.items.length > 0 && <Divider />}
        {claim.items.map((item) => (
          <ClaimedItem key={item.id} item={item} currency={claim.currency} />
        ))}
      </Card>
    </Section>
  );
}
