import { credentialChecks, required, textCheck } from '@storage/rules';
import { defineDto } from '../../http/input';

const { email, password } = credentialChecks;

// A password that is too short to register is simply a wrong one.
const triedPassword = required('Password', { ...password.schema, minLength: 1 }, (value) =>
  password(value)?.code === 'too_short' ? undefined : password(value),
);

export const RegistrationDto = defineDto('Registration', credentialChecks);

export const SignInDto = defineDto('SignIn', { email, password: triedPassword });

export const SocialSignInDto = defineDto('SocialSignIn', {
  provider: textCheck('Provider', { max: 100 }),
  idToken: textCheck('ID token', { max: 16_000 }),
});

export const RefreshTokenDto = defineDto('RefreshToken', {
  refreshToken: textCheck('Refresh token', { max: 2000 }),
});
