// A check takes any value and returns undefined, or a problem: { code, message }.
// The problem of a list or object is its first, and has all of them by path in `inside`.
// A check's `schema` describes the value for the OpenAPI document.
import { isCalendarDate } from './calendar.js';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;
// Pasted text can hold zero-width characters, which trim() keeps.
const INVISIBLE = /^[\s\u200b-\u200f\u2060]*$/;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const problem = (code, message) => ({ code, message });
export const isAbsent = (value) => value === undefined || value === null;
export const isUuid = (value) => typeof value === 'string' && UUID.test(value);

/** Counts code points, as PostgreSQL does, so that an emoji is not two characters. */
export const countCharacters = (value) => [...value.trim()].length;

/** An optional text as it is stored. */
export const trimmedOrNull = (text) => text?.trim() || null;

/** Builds a check that refuses an absent value and hands any other to `inspect`. */
export function required(label, schema, inspect) {
  const check = (value) =>
    isAbsent(value) ? problem('required', `${label} is required`) : inspect(value);
  return Object.assign(check, { schema });
}

export function optional(check) {
  const lenient = (value) => (isAbsent(value) ? undefined : check(value));
  return Object.assign(lenient, { schema: check.schema, isOptional: true });
}

export const textCheck = (label, { min = 1, max }) =>
  required(label, { type: 'string', minLength: min, maxLength: max }, (value) => {
    if (typeof value !== 'string') return problem('invalid', `${label} must be text`);
    if (UNSTORABLE.test(value)) {
      return problem('invalid', `${label} has a character that can't be stored`);
    }
    const length = countCharacters(value);
    if (min > 0 && INVISIBLE.test(value)) return problem('required', `${label} is required`);
    if (length < min) {
      return problem('too_short', `${label} needs at least ${min} characters. Add ${min - length}`);
    }
    if (length > max) {
      const limit = max.toLocaleString('en');
      return problem('too_long', `${label} can have ${limit} characters. Remove ${length - max}`);
    }
  });

export const numberCheck = (label, { min, max, whole = false }) =>
  required(label, { type: whole ? 'integer' : 'number', minimum: min, maximum: max }, (value) => {
    if (!(whole ? Number.isInteger(value) : Number.isFinite(value))) {
      return problem('invalid', `${label} must be a ${whole ? 'whole ' : ''}number`);
    }
    if (value < min) return problem('too_small', `${label} must be at least ${min}`);
    if (value > max) {
      return problem('too_large', `${label} can be at most ${max.toLocaleString('en')}`);
    }
  });

const simpleCheck = (label, schema, isValid, expected) =>
  required(label, schema, (value) =>
    isValid(value) ? undefined : problem('invalid', `${label} must be ${expected}`),
  );

export const choiceCheck = (label, choices) =>
  simpleCheck(
    label,
    { type: 'string', enum: choices },
    (value) => choices.includes(value),
    `one of: ${choices.join(', ')}`,
  );

export const booleanCheck = (label) =>
  simpleCheck(label, { type: 'boolean' }, (value) => typeof value === 'boolean', 'true or false');

export const idCheck = (label) =>
  simpleCheck(label, { type: 'string', format: 'uuid' }, isUuid, 'a UUID');

export const dateCheck = (label) =>
  simpleCheck(label, { type: 'string', format: 'date' }, isCalendarDate, 'a date as YYYY-MM-DD');

export const instantCheck = (label) =>
  simpleCheck(
    label,
    { type: 'string', format: 'date-time' },
    (value) =>
      typeof value === 'string' &&
      isCalendarDate(value.slice(0, 10)) &&
      /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/.test(value) &&
      !Number.isNaN(Date.parse(value)),
    'a time in ISO 8601, such as 2027-01-31T09:00:00Z',
  );

/** A field's problem under its name, and those inside it under paths such as `lines.2.quantity`. */
export function problemsByPath(field, found) {
  if (!found) return {};
  const { inside = {}, ...own } = found;
  const paths = Object.entries(inside).map(([path, each]) => [`${field}.${path}`, each]);
  return { [field]: own, ...Object.fromEntries(paths) };
}

/** The one problem of a list or object, from [key, problem or nothing] for each of its parts. */
export function problemOfParts(parts) {
  const faulty = parts.filter(([, found]) => found);
  if (faulty.length === 0) return undefined;
  const inside = faulty.flatMap(([key, found]) => {
    const paths = Object.entries(problemsByPath(key, found));
    return found.inside ? paths.slice(1) : paths;
  });
  return { ...inside[0][1], inside: Object.fromEntries(inside) };
}

export const listCheck = (label, entryCheck, { min = 0, max }) =>
  required(
    label,
    { type: 'array', items: entryCheck.schema, minItems: min, maxItems: max },
    (value) => {
      if (!Array.isArray(value)) return problem('invalid', `${label} must be a list`);
      if (value.length < min) return problem('too_few', `${label}: add at least ${min}`);
      if (value.length > max) return problem('too_many', `${label}: at most ${max} are allowed`);
      return problemOfParts(value.map((entry, index) => [index, entryCheck(entry)]));
    },
  );

/** An object with just these keys. */
export function objectCheck(label, checks) {
  const properties = Object.fromEntries(
    Object.entries(checks).map(([name, check]) => [name, check.schema]),
  );
  return required(label, { type: 'object', properties }, (value) => {
    if (typeof value !== 'object' || Array.isArray(value)) {
      return problem('invalid', `${label} must be an object`);
    }
    if (Object.keys(value).some((name) => !Object.hasOwn(checks, name))) {
      return problem('invalid', `${label} can only have: ${Object.keys(checks).join(', ')}`);
    }
    return problemOfParts(
      Object.entries(checks).map(([name, check]) => [name, check(value[name])]),
    );
  });
}

/**
 * Runs `checks` over `input`, then each of `further` on the fields that passed.
 * Returns { field: problem } with every bad field, and {} when all is well.
 */
export function findProblems(checks, input, further = {}) {
  const problems = {};
  for (const [field, check] of Object.entries(checks)) {
    const value = input[field];
    const found = check(value) ?? (isAbsent(value) ? undefined : further[field]?.(value));
    if (found) Object.assign(problems, problemsByPath(field, found));
  }
  return problems;
}

export const hasProblems = (problems) => Object.keys(problems).length > 0;
