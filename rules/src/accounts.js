import {
  booleanCheck,
  choiceCheck,
  listCheck,
  objectCheck,
  optional,
  problem,
  required,
  textCheck,
} from './checks.js';
import { ROLES } from './enums.js';
import { photoUrlCheck } from './media.js';
import { NOTIFICATION_TOPICS } from './notifications.js';

// bcrypt ignores whatever follows.
const MAX_PASSWORD_BYTES = 72;

export const normalizeEmail = (email) => email.trim().toLowerCase();

const emailText = textCheck('Email', { max: 254 });
const passwordText = textCheck('Password', { min: 8, max: MAX_PASSWORD_BYTES });

export const credentialChecks = {
  email: required(
    'Email',
    { ...emailText.schema, format: 'email' },
    (email) =>
      emailText(email) ??
      (/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email.trim())
        ? undefined
        : problem('invalid', 'Email must look like name@example.com')),
  ),
  password: required(
    'Password',
    passwordText.schema,
    (password) =>
      passwordText(password) ??
      (new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES
        ? problem('too_long', `Password can have ${MAX_PASSWORD_BYTES} bytes. Shorten it`)
        : undefined),
  ),
};

export const profileChecks = {
  displayName: textCheck('Name', { max: 60 }),
  photoUrl: optional(photoUrlCheck),
  roles: listCheck('Roles', choiceCheck('Role', ROLES), { min: 1, max: ROLES.length }),
  notificationSettings: objectCheck(
    'Notification settings',
    Object.fromEntries(NOTIFICATION_TOPICS.map((topic) => [topic, optional(booleanCheck(topic))])),
  ),
};
