import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { logger } from '../logging/logger';
import { connectAtStart } from './pool';

const MIGRATIONS = path.join(__dirname, '../../prisma/migrations');

const debug = (message) => logger.debug(message);

export async function migrate(pool) {
  const dbClient = await connectAtStart(pool);
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: { info: debug, warn: debug, error: debug },
    });
  } finally {
    dbClient.release();
  }
}
