import { PhotoStrip } from '../../../components/media';
import { Card, Section, Text, Timeline } from '../../../components/ui';
import { showMoment } from '../../../utils/format';

const TONES = { approved: 'success', rejected: 'danger', withdrawn: 'muted', reviewing: 'warning' };

function toEntry({ id, type, label, at, note, photoUrls }) {
  const content = type === 'evidence_added' && (
    <>
      {Boolean(note) && <Text variant="small">{note}</Text>}
      <PhotoStrip sources={photoUrls} label="Evidence photo" size={56} />
    </>
  );
  return { id, title: label, subtitle: showMoment(at), tone: TONES[type], content };
}

export function ClaimHistory({ claim }) {
  return (
    <Section title="Progress">
      <Card>
        <Timeline entries={claim.timeline.map(toEntry)} />
      </Card>
    </Section>
  );
}
