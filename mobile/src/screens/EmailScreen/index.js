import { credentialChecks } from '@storage/rules';
import {
  EmailField,
  knownPasswordCheck,
  PasswordField,
} from '../../components/account/CredentialFields';
import { Screen } from '../../components/layout';
import { Button, Notice, Section } from '../../components/ui';
import { showToast } from '../../device/toast';
import { useAskToConfirmEmail, useChangeEmail } from '../../hooks/account/useAccount';
import { useConfig } from '../../hooks/account/useConfig';
import { useMe } from '../../hooks/account/useMe';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOnline';

function Status({ me: { email, emailConfirmed } }) {
  const { hasMailServer } = useConfig();
  const confirmation = useAskToConfirmEmail();

  async function sendLink() {
    await confirmation.mutateAsync();
    showToast('A new link is on its way');
  }

  if (!hasMailServer)
    return <Notice title={email} message="This service sends no mail. Your news is in the app." />;
  if (!email) return <Notice message="Add an address to hear from us while the app is closed." />;
  if (emailConfirmed)
    return <Notice tone="success" title={email} message="Confirmed. Your news is mailed here." />;
  return (
    <Notice
      tone="warning"
      title={email}
      message="Not confirmed yet, so no news is mailed. Open the link in our mail, or correct the address below."
      action={{ title: 'Send a new link', onPress: sendLink }}
    />
  );
}

function ChangeForm({ me: { email, hasPassword } }) {
  const checks = {
    email: credentialChecks.email,
    ...(hasPassword && { currentPassword: knownPasswordCheck }),
  };
  const form = useForm(checks, { email: '', ...(hasPassword && { currentPassword: '' }) });
  const change = useChangeEmail();
  const offlineReason = useOfflineReason();

  return (
    <Section title={email ? 'Change it' : 'Add it'}>
      <EmailField
        label="New email"
        hint={hasPassword && 'You will sign in with it.'}
        {...form.textProps('email')}
      />
      {hasPassword && <PasswordField {...form.textProps('currentPassword')} />}
      {form.failure && <Notice tone="danger" message={form.failure.message} />}
      <Button
        title="Save email"
        disabledReason={offlineReason}
        onPress={() => form.submit(change.mutateAsync)}
      />
    </Section>
  );
}

export function EmailScreen() {
  const me = useMe();
  return (
    <Screen title="Email">
      <Status me={me} />
      <ChangeForm key={me.email} me={me} />
    </Screen>
  );
}
