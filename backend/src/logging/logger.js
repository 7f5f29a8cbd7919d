import pino from 'pino';

// Database errors carry the values of the failed row in other fields, so only these are logged.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const logger = pino(
  {
    base: { pid: process.pid },
    formatters: { level: (level) => ({ level }) },
    serializers: { err: describeError },
  },
  pino.destination({ sync: false }),
);

/** Logs the route's pattern and never the URL, which can hold a private link or an address. */
export function logRequests(request, response, next) {
  const startedAt = performance.now();
  response.on('finish', () =>
    logger.info({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      ms: Math.round(performance.now() - startedAt),
      userId: request.user?.id,
    }),
  );
  next();
}
