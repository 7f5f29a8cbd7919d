import { useNotifications } from '../../hooks/account/useNotifications';
import { usePushAlerts } from '../../hooks/account/usePushAlerts';
import { EarningsScreen } from '../../screens/EarningsScreen';
import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { EmailScreen } from '../../screens/EmailScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { PasswordScreen } from '../../screens/PasswordScreen';
import { PaymentMethodsScreen } from '../../screens/PaymentMethodsScreen';
import { PayoutAccountScreen } from '../../screens/PayoutAccountScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { RatingsScreen } from '../../screens/RatingsScreen';
import { VerificationScreen } from '../../screens/VerificationScreen';

export const tabs = [
  { name: 'Earnings', component: EarningsScreen },
  { name: 'Profile', component: ProfileScreen },
];

export const screens = [
  { name: 'EditProfile', component: EditProfileScreen, modal: true },
  { name: 'Email', component: EmailScreen },
  { name: 'Password', component: PasswordScreen, modal: true },
  { name: 'Verification', component: VerificationScreen },
  { name: 'PaymentMethods', component: PaymentMethodsScreen },
  { name: 'PayoutAccount', component: PayoutAccountScreen },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'Ratings', component: RatingsScreen },
];

// Watching the notifications keeps them on the device, to be read offline.
export const effects = [usePushAlerts, useNotifications];
