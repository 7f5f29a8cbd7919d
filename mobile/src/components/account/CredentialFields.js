import { credentialChecks, textCheck } from '@storage/rules';
import { useState } from 'react';
import { TextField } from '../form';
import { IconButton } from '../ui';

const NEW_PASSWORD = {
  autoComplete: 'new-password',
  placeholder: `At least ${credentialChecks.password.schema.minLength} characters`,
};

/** Only the server can tell whether it is right. */
export const knownPasswordCheck = textCheck('Password', { max: Infinity });

export function EmailField(props) {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, label = 'Password', ...props }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          tone="muted"
          onPress={() => setIsRevealed(!isRevealed)}
          style={{ marginRight: -10 }}
        />
      }
      {...(isNew && NEW_PASSWORD)}
      {...props}
    />
  );
}
