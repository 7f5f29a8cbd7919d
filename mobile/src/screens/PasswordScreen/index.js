import { credentialChecks } from '@storage/rules';
import { useState } from 'react';
import { knownPasswordCheck, PasswordField } from '../../components/account/CredentialFields';
import { Screen } from '../../components/layout';
import { Button, Notice, Text } from '../../components/ui';
import { showToast } from '../../device/toast';
import { useChangePassword } from '../../hooks/account/useAccount';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOnline';

const CHECKS = { currentPassword: knownPasswordCheck, password: credentialChecks.password };

export function PasswordScreen({ navigation }) {
  const form = useForm(CHECKS, { currentPassword: '', password: '' });
  const change = useChangePassword();
  const offlineReason = useOfflineReason();
  const [wasUnanswered, setWasUnanswered] = useState(false);
  if (change.error?.mayHaveArrived && !wasUnanswered) setWasUnanswered(true);

  const save = () =>
    form.submit(async (passwords) => {
      await change.mutateAsync(passwords);
      showToast('Your password was changed');
      if (navigation.isFocused()) navigation.goBack();
    });

  return (
    <Screen
      modal
      title="Change password"
      footer={<Button title="Save password" disabledReason={offlineReason} onPress={save} />}
    >
      <Text tone="muted">Your other devices will be signed out.</Text>
      <PasswordField label="Current password" {...form.textProps('currentPassword')} />
      <PasswordField isNew label="New password" {...form.textProps('password')} />
      {wasUnanswered && (
        <Notice
          tone="warning"
          title="It may have been changed already"
          message="No answer came. If your old password is now refused, the new one is in place."
        />
      )}
      {form.failure && <Notice tone="danger" message={form.failure.message} />}
    </Screen>
  );
}
