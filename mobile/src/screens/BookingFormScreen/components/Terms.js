import { NOTICE_DAYS, REQUEST_HOURS } from '@storage/rules';
import { Card, Fill, Icon, Row, Section, Text } from '../../../components/ui';

const TERMS = [
  {
    icon: 'time-outline',
    title: 'Nothing is charged now',
    text: `The host has ${REQUEST_HOURS} hours to answer. Your card is charged for the first month when they accept.`,
  },
  {
    icon: 'repeat-outline',
    title: 'Then monthly, from check-in',
    text: 'Months count from the day you check in. A month that has begun is paid in full.',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'Plans can change',
    text: 'The dates and the area can change later, if you both agree.',
  },
  {
    icon: 'arrow-undo-outline',
    title: 'Cancel free until check-in',
    text: `You get a full refund. After check-in, either of you can end it with ${NOTICE_DAYS} days' notice.`,
  },
];

export function Terms() {
  return (
    <Section title="How it works">
      <Card>
        {TERMS.map(({ icon, title, text }) => (
          <Row key={title} gap={12} align="flex-start">
            <Icon name={icon} tone="accent" />
            <Fill>
              <Text variant="label">{title}</Text>
              <Text variant="small" tone="muted">
                {text}
              </Text>
            </Fill>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
