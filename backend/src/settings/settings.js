import { accessSync, constants, mkdirSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import path from 'node:path';
import { StartupError } from '../startup-error';
import * as parse from './parsers';
import { keptSecret } from './secrets';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const NEEDED_IN_PRODUCTION = [
  'DATABASE_URL',
  'JWT_SECRET',
  'SUPPORT_TOKEN',
  'PAYMENT_GATEWAY',
  'PUBLIC_URL',
  'SUPPORT_EMAIL',
];
const WILDCARD_HOSTS = { '0.0.0.0': '127.0.0.1', '::': '::1' };

/** name → [parser, default]. */
const VARIABLES = {
  PORT: [parse.port, 3000],
  HOST: [String, '127.0.0.1'],
  PUBLIC_URL: [parse.webAddress],
  DATA_DIR: [path.resolve, path.resolve('.data')],
  WEB_DIR: [path.resolve, path.join(__dirname, '../../../mobile/dist')],
  DATABASE_URL: [parse.postgresUrl],
  DATABASE_IN_MEMORY: [parse.onOrOff, false],
  JWT_SECRET: [parse.secret],
  SUPPORT_TOKEN: [parse.secret],
  SUPPORT_EMAIL: [parse.email],
  SMTP_URL: [parse.smtpUrl],
  MAIL_FROM: [parse.mailSender],
  OPERATOR_NAME: [String],
  TERMS_URL: [parse.pageAddress],
  PRIVACY_URL: [parse.pageAddress],
  POLICY_URL: [parse.pageAddress],
  SANDBOX: [parse.onOrOff, false],
  PAYMENT_GATEWAY: [path.resolve],
  RATE_LIMITS: [parse.onOrOff, true],
  TRUST_PROXY: [parse.trustedProxies, false],
  CORS_ORIGINS: [parse.origins, []],
  NOMINATIM_URL: [parse.webAddress],
  POSTCODE_FILES: [parse.paths, []],
  OIDC_PROVIDERS: [parse.oidcProviders, []],
  LOG_LEVEL: [parse.oneOf(Object.fromEntries(LOG_LEVELS.map((level) => [level, level]))), 'info'],
};

function productionFaults(env, settings) {
  const missing = NEEDED_IN_PRODUCTION.filter((name) => !env[name]?.trim());
  return [
    ...(settings.SANDBOX ? ['SANDBOX must be off in production'] : []),
    ...missing.map((name) => `${name} must be set in production`),
  ];
}

/** Parses the environment, or throws with every fault in it. Touches no file. */
export function parseSettings(env) {
  const settings = {};
  const faults = [];
  for (const [name, [parser, fallback]] of Object.entries(VARIABLES)) {
    const text = env[name]?.trim();
    try {
      settings[name] = text ? parser(text) : fallback;
    } catch (error) {
      faults.push(`${name} ${error.message}`);
    }
  }
  if (settings.SMTP_URL && !env.MAIL_FROM?.trim())
    faults.push('MAIL_FROM must be set with SMTP_URL');
  if (env.NODE_ENV === 'production') faults.push(...productionFaults(env, settings));
  if (faults.length > 0) {
    throw new StartupError(['These settings need attention:', ...faults].join('\n  - '));
  }
  return { ...settings, RATE_LIMITS: settings.RATE_LIMITS || !settings.SANDBOX };
}

export function publicUrlOf({ PUBLIC_URL, HOST, PORT }) {
  const host = WILDCARD_HOSTS[HOST] ?? HOST;
  return PUBLIC_URL ?? `http://${isIPv6(host) ? `[${host}]` : host}:${PORT}`;
}

/** Who runs the service, for the app and for documents. What is not set is null. */
export const operatorOf = (config) => ({
  name: config.get('OPERATOR_NAME') ?? null,
  termsUrl: config.get('TERMS_URL') ?? null,
  privacyUrl: config.get('PRIVACY_URL') ?? null,
  policyUrl: config.get('POLICY_URL') ?? null,
});

function prepareDataDir(folder) {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch ({ code }) {
    throw new StartupError(`DATA_DIR: ${folder} is not a folder that can be written to (${code}).`);
  }
}

/** What `ConfigService` holds: the parsed settings, with generated secrets where none is given. */
export function loadSettings() {
  const settings = parseSettings(process.env);
  prepareDataDir(settings.DATA_DIR);
  settings.JWT_SECRET ??= keptSecret(settings.DATA_DIR, 'JWT_SECRET');
  settings.SUPPORT_TOKEN ??= keptSecret(settings.DATA_DIR, 'SUPPORT_TOKEN');
  return settings;
}
