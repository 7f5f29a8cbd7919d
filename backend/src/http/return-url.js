import { problem } from '@storage/rules';

// `scheme` in mobile/app.config.js.
const APP_PROTOCOL = 'storagemarketplace:';
const EXPO_GO_PROTOCOL = 'exp:';
const WEB_PROTOCOLS = ['http:', 'https:'];

/** Where the browser that made this request reaches the server. Not for links in mail. */
export const serverUrlFor = (request, config) =>
  config.get('PUBLIC_URL') ?? `${request.protocol}://${request.host}`;

function isOurs({ protocol, origin }, config, request) {
  if (protocol === EXPO_GO_PROTOCOL) return config.get('SANDBOX');
  if (!WEB_PROTOCOLS.includes(protocol)) return protocol === APP_PROTOCOL;
  const ownOrigin = URL.parse(serverUrlFor(request, config))?.origin;
  return [ownOrigin, ...config.get('CORS_ORIGINS')].includes(origin);
}

/** A provider's page hands a token to `returnUrl`, so it must lead to our own app. */
export function findReturnUrlProblem(returnUrl, config, request) {
  const url = URL.parse(returnUrl);
  if (url && isOurs(url, config, request)) return undefined;
  return problem('not_ours', "The return address must be this server's own, or its app's");
}
