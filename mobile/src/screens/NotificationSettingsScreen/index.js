import { NOTIFICATION_TOPICS } from '@storage/rules';
import { TOPIC_LOOKS } from '../../components/account/topicLooks';
import { Screen } from '../../components/layout';
import { MenuCard, Notice, SwitchRow, Text } from '../../components/ui';
import { useNotificationSettings, useUpdateMe } from '../../hooks/account/useAccount';
import { useConfig } from '../../hooks/account/useConfig';

export function NotificationSettingsScreen() {
  const update = useUpdateMe();
  const settings = useNotificationSettings();
  const { hasMailServer } = useConfig();

  return (
    <Screen title="Notification settings">
      <Text variant="small" tone="muted">
        Choose what alerts you in the app{hasMailServer && ' and by mail'}. The Notifications list
        keeps everything, and you always hear of a new password, email or payout account.
      </Text>
      <MenuCard>
        {NOTIFICATION_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            {...TOPIC_LOOKS[topic]}
            value={settings[topic]}
            onChange={(isOn) => update.mutate({ notificationSettings: { [topic]: isOn } })}
          />
        ))}
      </MenuCard>
      {update.error && (
        <Notice tone="danger" title="That wasn't saved" message={update.error.message} />
      )}
    </Screen>
  );
}
