import { randomUUID } from 'node:crypto';
import { Client } from 'pg';

export const { TEST_DATABASE_URL } = process.env;

export async function runSql(connectionString, text, values) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL server of TEST_DATABASE_URL. */
export async function createDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(TEST_DATABASE_URL, `CREATE DATABASE ${name}`);
  return {
    url: Object.assign(new URL(TEST_DATABASE_URL), { pathname: `/${name}` }).href,
    drop: () => runSql(TEST_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
