// Describes replies for the OpenAPI document. The access test holds real replies against it.
import { ApiOperation, getSchemaPath } from '@nestjs/swagger';

export const REPLY = 'x-reply';
export const namedReplies = {};

export const text = { type: 'string' };
export const id = { type: 'string', format: 'uuid' };
export const date = { type: 'string', format: 'date' };
export const instant = { type: 'string', format: 'date-time' };
export const count = { type: 'integer', minimum: 0 };
export const amount = { ...count, description: 'In minor units' };
export const number = { type: 'number' };
export const flag = { type: 'boolean' };

export const oneOf = (values) => ({ type: 'string', enum: values });
export const listOf = (items) => ({ type: 'array', items });
export const mapOf = (values) => ({ type: 'object', additionalProperties: values });

export const orNull = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** An object with each field of `always`, any of `sometimes`, and no other. */
export function shape(always, sometimes) {
  const required = Object.keys(always);
  return {
    type: 'object',
    additionalProperties: false,
    properties: { ...always, ...sometimes },
    ...(required.length > 0 && { required }),
  };
}

export function defineReply(name, always, sometimes) {
  namedReplies[name] = shape(always, sometimes);
  return { $ref: getSchemaPath(name) };
}

export const pageOf = (item, more) =>
  shape({ items: listOf(item), nextCursor: orNull(text), ...more });

export const Nothing = shape({});
export const Link = shape({ url: text });
export const Problem = defineReply('Problem', { code: text, message: text });

/** `reply` is the schema of a route's JSON answer, if it gives one. */
export const Described = (summary, reply) => ApiOperation({ summary, [REPLY]: reply });
