// Plain JavaScript has no type metadata for a global ValidationPipe or Swagger to read,
// so each of these parameter decorators both validates and documents its input.
import { Body, createParamDecorator, Param, Query, UseGuards } from '@nestjs/common';
import { ApiBody, ApiHeader, ApiParam, ApiQuery } from '@nestjs/swagger';
import { isUuid, textCheck } from '@storage/rules';
import { readDto } from './dto';
import { badFields, notFound, Refusal } from './refusals';

export { defineDto } from './dto';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export const commandKeyCheck = textCheck('Idempotency-Key', { max: 200 });

const documented =
  (parameter, ...descriptions) =>
  (target, method, index) => {
    parameter(target, method, index);
    const descriptor = Object.getOwnPropertyDescriptor(target, method);
    descriptions.forEach((describe) => describe(target, method, descriptor));
  };

const bodySchema = ({ name, checks, requiredFields }) => ({
  title: name,
  type: 'object',
  additionalProperties: false,
  properties: Object.fromEntries(Object.entries(checks).map(([key, { schema }]) => [key, schema])),
  ...(requiredFields.length > 0 && { required: requiredFields }),
});

// Express leaves any other kind of body unread, which would pass for an empty one.
const JsonOnly = UseGuards({
  canActivate(context) {
    const request = context.switchToHttp().getRequest();
    if (request.body !== undefined || !(request.headers['content-length'] > 0)) return true;
    throw new Refusal(400, 'not_json', 'Send the body as application/json');
  },
});

export function ValidBody(Dto) {
  const transform = (body = {}) => {
    if (Array.isArray(body)) throw new Refusal(400, 'bad_request', 'Send a JSON object');
    return readDto(Dto, body);
  };
  const required = Dto.requiredFields.length > 0;
  return documented(Body({ transform }), JsonOnly, ApiBody({ schema: bodySchema(Dto), required }));
}

/** Text that doesn't fit the schema stays as it is, for the check to refuse. */
function fromQueryText(text, schema) {
  if (text === '') return undefined;
  switch (schema?.type) {
    case 'array':
      return [text]
        .flat()
        .flatMap((entries) => entries.split(','))
        .map((entry) => fromQueryText(entry.trim(), schema.items))
        .filter((entry) => entry !== undefined);
    case 'integer':
    case 'number':
      return DECIMAL.test(text) ? Number(text) : text;
    case 'boolean':
      return text === 'true' || text === 'false' ? text === 'true' : text;
    default:
      return text;
  }
}

export function ValidQuery(Dto) {
  function convert([key, text]) {
    // axios sends a list as `name[]=a&name[]=b`.
    const name = key.replace(/\[\]$/, '');
    return [name, fromQueryText(text, Dto.checks[name]?.schema)];
  }
  const transform = (query) => readDto(Dto, Object.fromEntries(Object.entries(query).map(convert)));
  return documented(
    Query({ transform }),
    ...Object.entries(Dto.checks).map(([name, { schema }]) =>
      ApiQuery({ name, schema, required: Dto.requiredFields.includes(name) }),
    ),
  );
}

export function IdParam(name = 'id') {
  const transform = (id) => {
    if (!isUuid(id)) throw notFound('Record');
    return id.toLowerCase();
  };
  return documented(
    Param(name, { transform }),
    ApiParam({ name, schema: { type: 'string', format: 'uuid' } }),
  );
}

/** A path parameter that is no id. Whatever doesn't match `pattern` is a 404. */
export function PatternParam(name, pattern, what) {
  const transform = (value) => {
    if (!pattern.test(value)) throw notFound(what);
    return value;
  };
  return documented(
    Param(name, { transform }),
    ApiParam({ name, schema: { type: 'string', pattern: pattern.source } }),
  );
}

const SenderWithKey = createParamDecorator((_data, context) => {
  const { user, headers } = context.switchToHttp().getRequest();
  const commandKey = headers['idempotency-key'];
  const found = commandKey !== undefined && commandKeyCheck(commandKey);
  if (found) throw badFields({ 'Idempotency-Key': found });
  return { commandKey, ...user };
});

/** The user or support, with the `commandKey` that names this call if they gave one. */
export const Sender = () =>
  documented(
    SenderWithKey(),
    ApiHeader({ name: 'Idempotency-Key', required: false, schema: commandKeyCheck.schema }),
  );
