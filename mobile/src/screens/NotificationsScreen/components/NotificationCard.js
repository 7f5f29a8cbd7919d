import { TOPIC_LOOKS } from '../../../components/account/topicLooks';
import { Badge, Card, Fill, IconTile, Row, Text } from '../../../components/ui';
import { openNotification } from '../../../services/push/openNotification';
import { showMoment } from '../../../utils/format';

export function NotificationCard({ notification }) {
  const { topic, title, subject, readAt, createdAt } = notification;
  return (
    <Card onPress={() => openNotification(notification)}>
      <Row align="flex-start" gap={12}>
        <IconTile icon={TOPIC_LOOKS[topic].icon} tone={readAt ? 'neutral' : 'accent'} size={40} />
        <Fill>
          <Text variant="strong">{title}</Text>
          {Boolean(subject) && (
            <Text variant="small" tone="neutral" numberOfLines={2}>
              {subject}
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
