import { NestFactory } from '@nestjs/core';
import { WsAdapter } from '@nestjs/platform-ws';
import { AppModule } from './app.module';
import { ClockService } from './clock/clock.service';
import { compressLargeReplies } from './http/compress-large-replies';
import { QuickExpressAdapter } from './http/express-adapter';
import { serveApiDocs } from './http/openapi';
import { RefusalFilter } from './http/refusal.filter';
import { securityHeaders } from './http/security-headers';
import { webApp } from './http/web-app';
import { logger, logRequests } from './logging/logger';
import { nestLogger } from './logging/nest-logger';
import { parseSettings } from './settings/settings';

const MAX_JSON_BYTES = 1024 * 1024;

const stampServerTime = (clock) => (_request, response, next) => {
  response.setHeader('X-Server-Time', clock.now().toISOString());
  next();
};

/** The whole server with its database open, not yet listening. */
export async function createApp() {
  const settings = parseSettings(process.env);
  logger.level = settings.LOG_LEVEL;

  const root = await AppModule.forSettings(settings);
  const app = await NestFactory.create(root, new QuickExpressAdapter(), {
    logger: nestLogger,
    abortOnError: false,
    bodyParser: false,
  });
  app.set('trust proxy', settings.TRUST_PROXY);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(logRequests);
  app.use(securityHeaders());
  app.use(stampServerTime(app.get(ClockService)));
  if (settings.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: settings.CORS_ORIGINS,
      exposedHeaders: ['X-Server-Time', 'Retry-After'],
    });
  }
  app.use(webApp(settings.WEB_DIR));
  compressLargeReplies(app.getHttpAdapter().getInstance());
  app.useBodyParser('json', { limit: MAX_JSON_BYTES });
  app.useGlobalFilters(new RefusalFilter());
  app.useWebSocketAdapter(new WsAdapter(app));
  serveApiDocs(app);
  return app;
}
