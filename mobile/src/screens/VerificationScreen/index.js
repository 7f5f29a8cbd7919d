import { ID_STATUS_LOOKS } from '../../components/account/idStatusLooks';
import { EmptyState, StaleBanner } from '../../components/data';
import { Screen } from '../../components/layout';
import { Button, Notice } from '../../components/ui';
import { useMe, useMeQuery } from '../../hooks/account/useMe';
import { useOfflineReason } from '../../hooks/useOnline';
import { openIdCheck } from '../../services/browserFlows';

export function VerificationScreen({ navigation }) {
  const { idStatus } = useMe();
  const isVerified = idStatus === 'verified';
  const query = useMeQuery();
  const offlineReason = useOfflineReason();
  const { icon, tone, title, message, action } = ID_STATUS_LOOKS[idStatus];

  const footer = isVerified ? (
    <Button title="Done" onPress={() => navigation.goBack()} />
  ) : (
    <Button
      title={action}
      variant={idStatus === 'pending' ? 'secondary' : 'primary'}
      disabledReason={offlineReason}
      onPress={openIdCheck}
    />
  );

  return (
    <Screen title="ID verification" footer={footer}>
      <StaleBanner query={query} />
      <EmptyState icon={icon} tone={tone} title={title} message={message} />
      {!isVerified && (
        <Notice
          icon="lock-closed"
          message="Only support sees the photo, and it is deleted as soon as the check is decided."
        />
      )}
    </Screen>
  );
}
