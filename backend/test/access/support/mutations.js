// Ways to spoil a request that would succeed, made from the route's OpenAPI operation.
import fc from 'fast-check';

// JSON text that no JavaScript value is written as.
const RAW = {
  '<infinity>': '1e999',
  '<huge integer>': '9'.repeat(400),
  '<deep list>': `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  '<deep object>': `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  '<proto>': '{"__proto__":{"id":1},"constructor":null,"toString":1,"valueOf":1,"length":1}',
};

/** Every field of every route gets each of these. */
const ALWAYS = [null, true, -1, 0.1, 2 ** 63, 'a\0b', '\ud800', [[]], ...Object.keys(RAW)];

// prettier-ignore
const SOMETIMES = [
  undefined, '', ' ', 0, 1, 5e-324, 2 ** 31, 2 ** 53, -1e308, [], [null], {}, '1', 'NaN', '%', "'\";--", '\\', 'constructor',
  '😀'.repeat(40), 'x'.repeat(5000), '/media/../x.jpg', `/media/${'0'.repeat(32)}.jpg`,
];

// prettier-ignore
const EDGES_BY_FORMAT = {
  date: ['1000-01-01', '2999-12-31', '2027-02-29', '0000-00-00', '+275760-09-13'],
  'date-time': ['1000-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999999-23:59', '2027-01-01T24:00:00Z', '2027-01-01T23:59:60Z'],
};

/** Values on and just beyond the limits that a schema states. */
function edgesOf(schema, ids) {
  const around = (limit) => (limit === undefined ? [] : [limit - 1, limit, limit + 1]);
  const { minimum, maximum, minLength, maxLength, format } = schema;
  const lengths = [minLength, maxLength].flatMap(around).filter((length) => length >= 0);
  return [
    ...[minimum, maximum].flatMap(around),
    ...lengths.flatMap((length) => ['é'.repeat(length), ` ${'😀'.repeat(length)} `]),
    ...(schema.enum ?? []).slice(0, 12),
    ...(format === 'uuid' ? ids : (EDGES_BY_FORMAT[format] ?? [])),
  ];
}

/** Each place that takes a value, as { path, schema }, with those inside lists and objects. */
function placesIn(schema, path) {
  const inner = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [{ path, schema }, ...inner.flatMap(([key, each]) => placesIn(each, [...path, key]))];
}

function placesOf({ parameters, requestBody }) {
  const PART = { path: 'params', query: 'query', header: 'headers' };
  const body = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.map(({ name, schema, in: part }) => ({ path: [PART[part], name], schema })),
    ...(body ? placesIn(body, ['body']) : []),
    ...['query', 'body'].map((part) => ({ path: [part, 'surprise'], schema: {} })),
  ];
}

function withValueAt(container, [key, ...rest], value) {
  if (key === undefined) return value;
  const inner = withValueAt(container?.[key], rest, value);
  return key === 0 ? [inner] : { ...(typeof container === 'object' && container), [key]: inner };
}

/** A URL or a header carries only text, and not all of it. */
function fitTo(part, value) {
  if (part === 'body') return value;
  const text = (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
  return part === 'headers' ? text.replace(/[^ -~]/g, 'é') : text.slice(0, 1000).toWellFormed();
}

const DAMAGE = {
  truncate: (bytes, at) => bytes.subarray(0, at),
  corrupt: (bytes, at) => Buffer.from(bytes).fill(0, at, Math.min(at + 4, bytes.length)),
};

/** A mutation is { changes: [[path, value]], damage?: [how, fraction], type? }. */
export function applyMutation(sample, { changes, damage, type }) {
  let request = sample;
  for (const [path, value] of changes) request = withValueAt(request, path, fitTo(path[0], value));
  const spoil = (bytes) =>
    damage ? DAMAGE[damage[0]](bytes, Math.floor(bytes.length * damage[1])) : bytes;

  const { body, file, ...rest } = request;
  if (file && !type) return { ...rest, file: spoil(file) };
  const json = JSON.stringify(body ?? (damage || type ? { a: 1 } : undefined));
  const text = json?.replace(/"(<[a-z ]+>)"/g, (quoted, name) => RAW[name] ?? quoted);
  const headers = { ...rest.headers, ...(type && { 'Content-Type': type }) };
  return { ...rest, headers, text: text && String(spoil(Buffer.from(text))) };
}

const TYPES = ['text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', ';;'];

/** → { examples, arbitrary, size }. `ids` are real ones, for fields that take a UUID. */
export function mutationsOf(operation, ids) {
  const places = placesOf(operation);
  const change = fc.constantFrom(...places).chain(({ path, schema }) => {
    const edges = edgesOf(schema, ids);
    const value = fc.oneof(
      { arbitrary: fc.constantFrom(...(edges.length > 0 ? edges : ALWAYS)), weight: 4 },
      { arbitrary: fc.constantFrom(...SOMETIMES, ...ids), weight: 2 },
      fc.string({ unit: 'binary' }),
      fc.jsonValue({ maxDepth: 2 }),
    );
    return fc.tuple(fc.constant(path), value);
  });
  const damage = fc.tuple(
    fc.constantFrom(...Object.keys(DAMAGE)),
    fc.nat(99).map((n) => n / 100),
  );
  const documented = places.slice(0, -2);
  return {
    size: documented.length + 1,
    examples: [
      ...documented.flatMap(({ path }) => ALWAYS.map((value) => ({ changes: [[path, value]] }))),
      ...places.slice(-2).map(({ path }) => ({ changes: [[path, 1]] })),
      { changes: [], damage: ['truncate', 0.5] },
      ...(operation.requestBody ? TYPES.map((type) => ({ changes: [], type })) : []),
    ],
    arbitrary: fc.oneof(
      {
        arbitrary: fc.record({ changes: fc.array(change, { minLength: 1, maxLength: 2 }) }),
        weight: 9,
      },
      fc.record({ changes: fc.constant([]), damage }),
    ),
  };
}
