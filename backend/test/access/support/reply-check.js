import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { bodyOf } from '../../support/client';

/** → (route, reply) => the ways in which a successful reply departs from the OpenAPI document. */
export async function makeReplyCheck(world) {
  const { paths, components } = await bodyOf(world.nobody.get('/docs-json'));
  const ajv = addFormats(new Ajv({ allErrors: true, keywords: ['components', 'example'] }));

  return ({ path, method }, { status, type, body }) => {
    const described = paths[path][method].responses[status];
    if (!described) return [`status ${status} is not described`];
    if (type !== 'application/json') return [];
    const schema = described.content?.[type].schema;
    if (!schema) return ['the reply is not described'];
    if (ajv.validate({ ...schema, components }, body)) return [];
    return ajv.errors.map(({ instancePath, message, params }) =>
      [instancePath, message, params.additionalProperty].join(' '),
    );
  };
}
