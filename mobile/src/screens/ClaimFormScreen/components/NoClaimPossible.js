import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/data';

export function NoClaimPossible({ bookingId, title, message, hasDraft }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield-outline"
      tone="warning"
      title={title}
      message={hasDraft ? `${message} Your draft is kept on this device.` : message}
      action={{
        title: 'View coverage',
        onPress: () => navigation.popTo('Coverage', { bookingId }),
      }}
    />
  );
}
