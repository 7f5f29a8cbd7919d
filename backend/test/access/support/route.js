import { bodyOf } from '../../support/client';
import { SAMPLES } from './samples';

/** The running server's OpenAPI operations, by names such as 'GET /bookings/{id}'. */
export async function listOperations(world) {
  const { paths } = await bodyOf(world.nobody.get('/docs-json'));
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, each]) => [`${method.toUpperCase()} ${path}`, each]),
    ),
  );
}

/** A route with a sample that is made anew whenever a request has used it up. */
export class Route {
  constructor(world, name) {
    const [method, path] = name.split(' ');
    Object.assign(this, { world, name, path, method: method.toLowerCase() });
  }

  async sample() {
    this.unused ??= await SAMPLES[this.name](this.world);
    return this.unused;
  }

  /** `text` is sent as the body just as it is. */
  async send(client, { params, query = {}, headers = {}, body, text, file }) {
    const path = this.path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name]));
    const request = client[this.method](path, body).query(query);
    if (text !== undefined) request.type('json').serialize(String).send(text);
    if (file) request.attach('file', file, 'photo.jpg');
    const reply = await request.set(headers);
    if (reply.redirect || (reply.ok && this.method !== 'get')) this.unused = undefined;
    return Object.assign(reply, { ok: reply.ok || reply.redirect });
  }
}
