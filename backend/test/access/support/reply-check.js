import Ajv from 'ajv';
import addFormats from 'ajv-formats';

/** → (route, reply) => the ways in which a successful reply departs from the OpenAPI document. */
export async function makeReplyCheck(world) {
  const { text } = await world.nobody.get('/docs-json').expect(200);
  // References lead to one named schema, so that each component is compiled once.
  const { paths, components } = JSON.parse(text.replaceAll('"#/components/', '"api#/components/'));
  const ajv = addFormats(new Ajv({ allErrors: true, keywords: ['components', 'example'] }));
  ajv.addSchema({ components }, 'api');

  return ({ path, method }, { status, type, body }) => {
    const described = paths[path][method].responses[status];
    if (!described) return [`status ${status} is not described`];
    if (type !== 'application/json') return [];
    const schema = described.content?.[type].schema;
    if (!schema) return ['the reply is not described'];
    if (ajv.validate(schema, body)) return [];
    return ajv.errors.map(({ instancePath, message, params }) =>
      [instancePath, message, params.additionalProperty].join(' '),
    );
  };
}
