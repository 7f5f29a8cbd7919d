import { NOTIFICATION_TOPICS } from '@storage/rules';
import { TOPIC_LOOKS } from '../../components/account/topicLooks';
import { Screen } from '../../components/layout';
import { MenuCard, Notice, SwitchRow, Text } from '../../components/ui';
import { useUpdateMe } from '../../hooks/account/useAccount';
import { useMe } from '../../hooks/account/useMe';

export function NotificationSettingsScreen() {
  const me = useMe();
  const update = useUpdateMe();
  const settings = update.isPending
    ? update.variables.notificationSettings
    : me.notificationSettings;

  return (
    <Screen title="Notification settings">
      <Text variant="small" tone="muted">
        Choose what alerts you while the app is running. The Notifications list keeps everything.
      </Text>
      <MenuCard>
        {NOTIFICATION_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            {...TOPIC_LOOKS[topic]}
            value={settings[topic]}
            onChange={(isOn) =>
              update.mutate({ notificationSettings: { ...settings, [topic]: isOn } })
            }
          />
        ))}
      </MenuCard>
      {update.error && (
        <Notice tone="danger" title="That wasn't saved" message={update.error.message} />
      )}
    </Screen>
  );
}
