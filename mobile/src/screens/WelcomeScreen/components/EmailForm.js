import { credentialChecks, textCheck } from '@storage/rules';
import { useRef, useState } from 'react';
import { TextField } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { Button, Column, IconButton, Notice, Text } from '../../../components/ui';
import { useSignIn } from '../../../hooks/account/useSignIn';
import { useForm } from '../../../hooks/useForm';

const SIGN_UP = {
  title: 'Create account',
  lead: 'One account lets you both store things and rent out space.',
  switchTitle: 'I already have an account',
  checks: credentialChecks,
  password: {
    autoComplete: 'new-password',
    placeholder: `At least ${credentialChecks.password.schema.minLength} characters`,
  },
};
const SIGN_IN = {
  title: 'Sign in',
  lead: 'Welcome back. Your bookings and spaces are waiting.',
  switchTitle: 'I need an account',
  checks: { ...credentialChecks, password: textCheck('Password', { max: Infinity }) },
  password: { autoComplete: 'current-password' },
};

export function EmailForm({ isNew, onSwitch, onBack }) {
  const mode = isNew ? SIGN_UP : SIGN_IN;
  const form = useForm(mode.checks, { email: '', password: '' });
  const signIn = useSignIn();
  const passwordInput = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);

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
      <TextField
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...form.textProps('email')}
      />
      <TextField
        ref={passwordInput}
        label="Password"
        secureTextEntry={!isRevealed}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        suffix={
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            tone="muted"
            onPress={() => setIsRevealed(!isRevealed)}
            style={{ marginRight: -10 }}
          />
        }
        {...mode.password}
        {...form.textProps('password')}
      />
      {form.failure && <Notice tone="danger" message={form.failure.message} />}
      <Column gap={8}>
        <Button title={mode.title} busy={signIn.isPending} onPress={submit} />
        <Button variant="ghost" title={mode.switchTitle} onPress={switchMode} />
      </Column>
    </Screen>
  );
}
