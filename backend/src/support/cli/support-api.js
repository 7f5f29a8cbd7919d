import { existsSync } from 'node:fs';
import { MAX_PAGE_SIZE } from '@storage/rules';
import { readSecret, secretFile } from '../../settings/secrets';
import { publicUrlOf } from '../../settings/settings';

const TIMEOUT_MS = 60_000;

function tokenOf({ SUPPORT_TOKEN, DATA_DIR }) {
  if (SUPPORT_TOKEN) return SUPPORT_TOKEN;
  const file = secretFile(DATA_DIR, 'SUPPORT_TOKEN');
  if (existsSync(file)) return readSecret(file);
  throw new Error(`No support token in ${DATA_DIR}. Set SUPPORT_TOKEN, or the server's DATA_DIR.`);
}

async function describeRefusal(response) {
  const { message, fields = {} } = await response.json().catch(() => ({}));
  const details = Object.entries(fields).map(([name, found]) => `${name}: ${found.message}`);
  return details.join('; ') || message || `The server answered ${response.status}`;
}

/** The support routes of the server that the settings describe. A refusal is thrown. */
export class SupportApi {
  constructor(settings) {
    this.settings = settings;
    this.url = publicUrlOf(settings);
  }

  async get(path, query = {}) {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return (await this.send('GET', `${path}?${new URLSearchParams(given)}`)).json();
  }

  /** The items of a list route, across pages, up to `max`. */
  async list(path, query, max = Infinity) {
    const items = [];
    let cursor;
    do {
      const limit = Math.min(MAX_PAGE_SIZE, max - items.length);
      const page = await this.get(path, { ...query, limit, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor && items.length < max);
    if (cursor) console.error(`These are the newest ${max}. For more, raise --limit.`);
    return items;
  }

  async post(path, body) {
    return (await this.send('POST', path, body)).json();
  }

  async patch(path, body) {
    return (await this.send('PATCH', path, body)).json();
  }

  async download(path) {
    return Buffer.from(await (await this.send('GET', path)).arrayBuffer());
  }

  async send(method, path, body) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${tokenOf(this.settings)}`,
        'Content-Type': 'application/json',
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => {
      throw new Error(`No answer from ${this.url}. Is the server running there?`);
    });
    if (!response.ok) throw new Error(await describeRefusal(response));
    return response;
  }
}
