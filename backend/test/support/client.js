import { globalAgent } from 'node:http';
import supertest from 'supertest';

const METHODS = ['get', 'post', 'patch', 'put', 'delete'];

/** Each method returns a supertest request: await it, or chain `.set`, `.attach` or `.expect`. */
export function clientFor(server, token) {
  const call = (method) => (path, body) => {
    const request = supertest(server.url)[method](path).agent(globalAgent);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return { server, token, ...Object.fromEntries(METHODS.map((name) => [name, call(name)])) };
}

/** The body of a request that has to succeed. */
export async function bodyOf(request) {
  const { ok, status, body } = await request;
  if (!ok) throw new Error(`${request.method} ${request.url}: ${status} ${JSON.stringify(body)}`);
  return body;
}
