import { credentialChecks, optional, required, textCheck } from '@storage/rules';
import { defineDto } from '../../http/input';
import { agentCheck } from '../../support/support-log';

const { email, password } = credentialChecks;

// A password that is too short to register is simply a wrong one.
const triedPassword = required('Password', { ...password.schema, minLength: 1 }, (value) =>
  password(value)?.code === 'too_short' ? undefined : password(value),
);

const token = textCheck('Token', { max: 2000 });
const provider = textCheck('Provider', { max: 100 });
const code = textCheck('Code', { max: 8000 });

export const RegistrationDto = defineDto('Registration', credentialChecks);

export const SignInDto = defineDto('SignIn', { email, password: triedPassword });

export const ResetRequestDto = defineDto('ResetRequest', { email });

export const ResetDto = defineDto('Reset', { token, password });

// The page checks the password itself, to show the form again.
export const ResetFormDto = defineDto('ResetForm', { token, password: () => undefined });

export const SupportResetDto = defineDto('SupportReset', { agent: agentCheck });

export const PasswordChangeDto = defineDto('PasswordChange', {
  currentPassword: triedPassword,
  password,
});

export const EmailChangeDto = defineDto('EmailChange', {
  email,
  currentPassword: optional(triedPassword),
});

export const SocialStartDto = defineDto('SocialStart', {
  provider,
  returnUrl: textCheck('Return address', { max: 2000 }),
  challenge: textCheck('Challenge', { min: 64, max: 64 }),
});

export const ProviderAnswerDto = defineDto('ProviderAnswer', {
  state: textCheck('State', { max: 2000 }),
  code: optional(code),
  error: optional(textCheck('Error', { max: 2000 })),
});

export const SocialFinishDto = defineDto('SocialFinish', {
  code,
  verifier: textCheck('Verifier', { min: 32, max: 128 }),
});

export const SocialSignInDto = defineDto('SocialSignIn', {
  provider,
  idToken: textCheck('ID token', { max: 16_000 }),
});

export const RefreshTokenDto = defineDto('RefreshToken', {
  refreshToken: textCheck('Refresh token', { max: 2000 }),
});
