import { credentialChecks } from '@storage/rules';
import { EmailField } from '../../../components/account/CredentialFields';
import { ContactSupport } from '../../../components/support/ContactSupport';
import { Button, Notice, Sheet, Text } from '../../../components/ui';
import { useConfig } from '../../../hooks/account/useConfig';
import { useAskForReset } from '../../../hooks/account/useSignIn';
import { useForm } from '../../../hooks/useForm';

const CHECKS = { email: credentialChecks.email };

function LinkRequest({ email }) {
  const form = useForm(CHECKS, { email });
  const reset = useAskForReset();
  const send = () => form.submit((values) => reset.mutateAsync(values.email.trim()));

  return (
    <>
      <EmailField label="Your account's email" {...form.textProps('email')} />
      {form.failure && <Notice tone="danger" message={form.failure.message} />}
      {reset.isSuccess && (
        <Notice
          announce
          tone="success"
          title="Check your inbox"
          message={`If ${reset.variables} has an account, a link is on its way. It works once, for an hour.`}
        />
      )}
      <Button title="Send reset link" onPress={send} />
    </>
  );
}

export function ForgotPassword({ email, onClose }) {
  const { hasMailServer, supportEmail } = useConfig();
  const whom = supportEmail ? `support at ${supportEmail}` : 'support';
  return (
    <Sheet visible title="Reset your password" onClose={onClose}>
      {hasMailServer && <LinkRequest email={email} />}
      <Text variant={hasMailServer ? 'small' : 'body'} tone="neutral">
        {hasMailServer && "Can't get at your mail? "}
        Ask {whom} for a link to choose a new password. Your bookings stay as they are.
      </Text>
      <ContactSupport />
    </Sheet>
  );
}
