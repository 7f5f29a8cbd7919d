import { StartupError } from '../startup-error';
import { logger } from './logger';

const START_UP_CHATTER = new Set([
  'NestFactory',
  'NestApplication',
  'InstanceLoader',
  'RoutesResolver',
  'RouterExplorer',
  'WebSocketsController',
]);

// Nest passes the logger's name last.
function write(level, [message, ...rest]) {
  // serve.js prints these in plain words.
  if (message instanceof StartupError) return;
  const context = rest.pop();
  const isChatter = level === 'info' && START_UP_CHATTER.has(context);
  const fields = message instanceof Error ? { err: message } : { msg: message, detail: rest[0] };
  if (fields.detail instanceof Error) Object.assign(fields, { err: rest[0], detail: undefined });
  logger[isChatter ? 'debug' : level]({ context, ...fields });
}

/** Sends whatever goes through Nest's `Logger` to pino. */
export const nestLogger = {
  debug: (...parts) => write('debug', parts),
  log: (...parts) => write('info', parts),
  warn: (...parts) => write('warn', parts),
  error: (...parts) => write('error', parts),
};
