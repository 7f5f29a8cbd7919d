import { profileChecks } from '@storage/rules';
import { Field, TextField } from '../../components/form';
import { Screen } from '../../components/layout';
import { Button, Card, Column, Fill, Icon, IconTile, Notice, Text } from '../../components/ui';
import { useUpdateMe } from '../../hooks/account/useAccount';
import { useMe } from '../../hooks/account/useMe';
import { useForm } from '../../hooks/useForm';
import { signOut } from '../../services/session';
import { useStyles } from './FirstRunScreen.styles';

const CHECKS = { displayName: profileChecks.displayName };
const ROLE_CHOICES = [
  { role: 'tenant', icon: 'cube', title: 'I need storage', line: 'Find spare space near you.' },
  { role: 'host', icon: 'home', title: 'I have space', line: "Earn from room you don't use." },
];

function RoleChoice({ icon, title, line, isChosen, onPress }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      label={title}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.role, isChosen && styles.chosenRole]}
    >
      <IconTile icon={icon} />
      <Fill>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {line}
        </Text>
      </Fill>
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        tone={isChosen ? 'accent' : 'muted'}
      />
    </Card>
  );
}

export function FirstRunScreen() {
  const me = useMe();
  const update = useUpdateMe();
  const form = useForm(CHECKS, { displayName: me.displayName, role: 'tenant' });

  const save = () =>
    form.submit(({ displayName, role }) => update.mutateAsync({ displayName, roles: [role] }));

  return (
    <Screen
      title="About you"
      onBack={signOut}
      footer={<Button title="Continue" busy={update.isPending} onPress={save} />}
    >
      <TextField
        label="Your name"
        hint="Hosts and tenants see this name."
        autoComplete="name"
        autoCapitalize="words"
        {...form.textProps('displayName')}
      />
      <Field label="How do you want to start?" hint="You can switch at any time in Profile.">
        <Column role="radiogroup" aria-label="Starting role">
          {ROLE_CHOICES.map(({ role, ...choice }) => (
            <RoleChoice
              key={role}
              {...choice}
              isChosen={form.values.role === role}
              onPress={() => form.set('role', role)}
            />
          ))}
        </Column>
      </Field>
      {form.failure && <Notice tone="danger" message={form.failure.message} />}
    </Screen>
  );
}
