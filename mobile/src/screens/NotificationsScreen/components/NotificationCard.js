import { describeNews } from '@storage/rules';
import { TOPIC_LOOKS } from '../../../components/account/topicLooks';
import { Badge, Card, Fill, IconTile, Row, Text } from '../../../components/ui';
import { openNotification } from '../../../services/push/openNotification';
import { showMoment, showMoney } from '../../../utils/format';

const TONE_LOOKS = {
  good: { tone: 'success' },
  bad: { tone: 'danger', icon: 'alert-circle' },
  todo: { tone: 'accent' },
  neutral: { tone: 'neutral' },
};

export function NotificationCard({ notification }) {
  const { topic, tone, title, readAt, createdAt } = notification;
  const details = describeNews(notification, showMoney);
  return (
    <Card onPress={() => openNotification(notification)}>
      <Row align="flex-start" gap={12}>
        <IconTile icon={TOPIC_LOOKS[topic].icon} size={40} {...TONE_LOOKS[tone]} />
        <Fill>
          <Text variant="strong" tone={tone === 'bad' ? 'danger' : 'text'}>
            {title}
          </Text>
          {Boolean(details) && (
            <Text variant="small" tone="neutral">
              {details}
            </Text>
          )}
          <Row wrap spread>
            <Text variant="caption" tone="muted">
              {showMoment(createdAt)}
            </Text>
            {!readAt && <Badge label="New" tone="accent" />}
          </Row>
        </Fill>
      </Row>
    </Card>
  );
}
