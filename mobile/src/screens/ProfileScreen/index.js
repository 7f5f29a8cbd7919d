import { Linking } from 'react-native';
import { ID_STATUS_LOOKS } from '../../components/account/idStatusLooks';
import { DataCredits, OperatorLinks } from '../../components/account/OperatorLinks';
import { usePayoutAccountLook } from '../../components/account/payoutAccountLooks';
import { QueryView } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { IconButton, MenuCard, MenuRow, Notice } from '../../components/ui';
import { useConfig } from '../../hooks/account/useConfig';
import { useActiveRole, useMeQuery } from '../../hooks/account/useMe';
import { useUnread } from '../../hooks/account/useNotifications';
import { Identity } from './components/Identity';
import { LeaveCard } from './components/LeaveCard';
import { RoleSwitch } from './components/RoleSwitch';
import { ThemeChoice } from './components/ThemeChoice';

function AccountMenu({ me, navigation }) {
  const isHost = useActiveRole() === 'host';
  const unreadCount = useUnread().count;
  const { supportEmail } = useConfig();
  const payoutAccount = usePayoutAccountLook();
  const opens = (name, params) => () => navigation.navigate(name, params);

  return (
    <MenuCard>
      <MenuRow
        icon="notifications"
        title="Notifications"
        value={unreadCount > 0 && `${unreadCount} new`}
        onPress={opens('Notifications')}
      />
      <MenuRow icon="shield-checkmark" title="Insurance claims" onPress={opens('Claims')} />
      <MenuRow
        icon="id-card"
        title="ID verification"
        value={ID_STATUS_LOOKS[me.idStatus].label}
        onPress={opens('Verification')}
      />
      <MenuRow icon="card" title="Payment methods" onPress={opens('PaymentMethods')} />
      {isHost && (
        <MenuRow
          icon="wallet"
          title="Payout account"
          value={payoutAccount.label}
          onPress={opens('PayoutAccount')}
        />
      )}
      <MenuRow icon="star" title="Ratings received" onPress={opens('Ratings', { userId: me.id })} />
      <MenuRow
        icon="options"
        title="Notification settings"
        onPress={opens('NotificationSettings')}
      />
      <MenuRow icon="at" title="Email" onPress={opens('Email')} />
      {me.hasPassword && <MenuRow icon="key" title="Change password" onPress={opens('Password')} />}
      {Boolean(supportEmail) && (
        <MenuRow
          icon="mail"
          title="Contact support"
          subtitle={supportEmail}
          onPress={() => Linking.openURL(`mailto:${supportEmail}`)}
        />
      )}
    </MenuCard>
  );
}

export function ProfileScreen({ navigation }) {
  const query = useMeQuery();
  const { hasMailServer } = useConfig();
  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit profile"
      variant="filled"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );

  return (
    <TabScreen title="Profile" action={edit} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(me) => (
          <>
            {me.status === 'suspended' && (
              <Notice
                tone="danger"
                title="Your account is suspended"
                message="You can't publish, book, accept requests or send messages. Running bookings and claims carry on."
              />
            )}
            <Identity me={me} />
            {hasMailServer && !me.emailConfirmed && (
              <Notice
                tone="warning"
                icon="mail-unread"
                message="Without a confirmed email, you hear of requests and payments only while the app is open."
                action={{
                  title: 'Confirm your email',
                  onPress: () => navigation.navigate('Email'),
                }}
              />
            )}
            <RoleSwitch />
            <AccountMenu me={me} navigation={navigation} />
            <ThemeChoice />
            <LeaveCard />
            <OperatorLinks />
            <DataCredits />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
