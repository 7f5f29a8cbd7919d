// Writes openapi/openapi.json from the controllers. With --check it only reports drift.
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { NestFactory } = require('@nestjs/core');
const { AppModule } = require('../dist/app.module');
const { describeApi } = require('../dist/http/openapi');

const FILE = path.join(__dirname, '../../openapi/openapi.json');

async function main() {
  // A preview builds no service, so it opens no database and writes no secret.
  const root = await AppModule.forSettings({ SANDBOX: true });
  const app = await NestFactory.create(root, { preview: true, logger: ['error'] });
  const text = `${JSON.stringify(describeApi(app), null, 2)}\n`;
  if (!process.argv.includes('--check')) {
    mkdirSync(path.dirname(FILE), { recursive: true });
    writeFileSync(FILE, text);
  } else if (!existsSync(FILE) || readFileSync(FILE, 'utf8') !== text) {
    console.error('openapi/openapi.json is out of date. Run npm run openapi.');
    process.exitCode = 1;
  }
}

main();
