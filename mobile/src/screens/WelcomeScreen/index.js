import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OperatorLinks } from '../../components/account/OperatorLinks';
import { Screen } from '../../components/layout';
import { Button, Column, Icon, Notice, Row, Text } from '../../components/ui';
import { useConfig } from '../../hooks/account/useConfig';
import { useSocialSignIn } from '../../hooks/account/useSignIn';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useOnline } from '../../hooks/useOnline';
import { DemoSignIns } from './components/DemoSignIns';
import { EmailForm } from './components/EmailForm';
import { Pitch } from './components/Pitch';
import { useStyles } from './WelcomeScreen.styles';

function Landing({ onSignUp, onSignIn }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { socialProviders, demo } = useConfig();
  const social = useSocialSignIn();
  const isOnline = useOnline();

  return (
    <Screen header={false}>
      <Column gap={24} style={[styles.page, { paddingTop: top + 24 }]}>
        <Row gap={10}>
          <Row style={styles.mark}>
            <Icon name="cube" tone="onFill" />
          </Row>
          <Text variant="strong">Storage Marketplace</Text>
        </Row>
        <Pitch />
        <Column gap={10}>
          {!isOnline && (
            <Notice
              tone="warning"
              icon="cloud-offline"
              message="The server can't be reached. Check your connection to sign in."
            />
          )}
          {social.error && <Notice tone="danger" message={social.error.message} />}
          <Button title="Create account" onPress={onSignUp} />
          <Button title="Sign in" variant="secondary" onPress={onSignIn} />
          {socialProviders.map((provider) => (
            <Button
              key={provider.id}
              variant="secondary"
              title={`Continue with ${provider.name}`}
              busy={social.isPending && social.variables.id === provider.id}
              onPress={() => social.mutate(provider)}
            />
          ))}
        </Column>
        {socialProviders.length > 0 && <OperatorLinks />}
        {demo && <DemoSignIns accounts={demo.accounts} />}
      </Column>
    </Screen>
  );
}

export function WelcomeScreen() {
  const [form, setForm] = useState(null);
  useAndroidBack(form && (() => setForm(null)));

  if (!form)
    return <Landing onSignUp={() => setForm('signUp')} onSignIn={() => setForm('signIn')} />;

  const isNew = form === 'signUp';
  return (
    <EmailForm
      isNew={isNew}
      onSwitch={() => setForm(isNew ? 'signIn' : 'signUp')}
      onBack={() => setForm(null)}
    />
  );
}
