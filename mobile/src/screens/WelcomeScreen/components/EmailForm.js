import { credentialChecks } from '@storage/rules';
import { useRef, useState } from 'react';
import {
  EmailField,
  knownPasswordCheck,
  PasswordField,
} from '../../../components/account/CredentialFields';
import { OperatorLinks } from '../../../components/account/OperatorLinks';
import { Screen } from '../../../components/layout';
import { Button, Column, Notice, Text } from '../../../components/ui';
import { useSignIn } from '../../../hooks/account/useSignIn';
import { useForm } from '../../../hooks/useForm';
import { ForgotPassword } from './ForgotPassword';

const SIGN_UP = {
  title: 'Create account',
  lead: 'One account lets you both store things and rent out space.',
  switchTitle: 'I already have an account',
  checks: credentialChecks,
};
const SIGN_IN = {
  title: 'Sign in',
  lead: 'Welcome back. Your bookings and spaces are waiting.',
  switchTitle: 'I need an account',
  checks: { ...credentialChecks, password: knownPasswordCheck },
};

export function EmailForm({ isNew, onSwitch, onBack }) {
  const mode = isNew ? SIGN_UP : SIGN_IN;
  const form = useForm(mode.checks, { email: '', password: '' });
  const signIn = useSignIn();
  const passwordInput = useRef(null);
  const [hasForgotten, setHasForgotten] = useState(false);

  function submit() {
    if (!signIn.isPending) form.submit((values) => signIn.mutateAsync({ isNew, ...values }));
  }

  function switchMode() {
    form.forgetErrors();
    onSwitch();
  }

  return (
    <Screen title={mode.title} onBack={onBack}>
      <Text tone="muted">{mode.lead}</Text>
      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...form.textProps('email')}
      />
      <PasswordField
        ref={passwordInput}
        isNew={isNew}
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.textProps('password')}
      />
      {form.failure && <Notice tone="danger" message={form.failure.message} />}
      <Column gap={8}>
        <Button title={mode.title} busy={signIn.isPending} onPress={submit} />
        {!isNew && (
          <Button variant="ghost" title="Forgot password" onPress={() => setHasForgotten(true)} />
        )}
        <Button variant="ghost" title={mode.switchTitle} onPress={switchMode} />
      </Column>
      {isNew && <OperatorLinks />}
      {hasForgotten && (
        <ForgotPassword email={form.values.email} onClose={() => setHasForgotten(false)} />
      )}
    </Screen>
  );
}
