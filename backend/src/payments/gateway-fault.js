// A provider's error can quote a key, a token, an address or a card number.
const MASK = '…';
const MAX_LENGTH = 300;
const SHORTEST_SECRET = 8;
const PLAIN_WORD = /^[("']?([A-Za-z][a-z']{0,15}|[A-Z]{2,12}|\d{1,3})[)"']?[.,:;!?]?$/;
const PLAIN_CODE = /^([a-z_.]{1,40}|[A-Z_]{1,40}|\d{1,5})$/;

/** Keeps plain words and short numbers, unless they are a setting's value or the user's token. */
function withoutSecrets(message, token) {
  const settings = Object.values(process.env).filter(({ length }) => length >= SHORTEST_SECRET);
  const masked = [...settings, token]
    .filter(Boolean)
    .reduce((text, secret) => text.replaceAll(secret, MASK), String(message));
  return masked
    .split(/\s+/)
    .map((word) => (PLAIN_WORD.test(word) ? word : MASK))
    .join(' ')
    .slice(0, MAX_LENGTH);
}

/** What is safe to log of whatever a gateway module threw when given `argument`. */
export function describeFault(thrown, argument) {
  const { name, message = thrown, code, status, statusCode, cause } = thrown ?? {};
  return {
    reason: name,
    message: withoutSecrets(message, argument.token),
    code: [code, cause?.code].find((each) => each && PLAIN_CODE.test(each)),
    status: [status, statusCode].find(Number.isInteger),
  };
}
