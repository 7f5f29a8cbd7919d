import { problem, problemsByPath } from '@storage/rules';
import { ValidateBy, validateSync } from 'class-validator';
import { badFields } from './refusals';

const UNKNOWN_FIELD = problem('unknown_field', "This field can't be set here");
const FOUND = Symbol('problems by field');
const MAX_UNKNOWN_FIELDS_NAMED = 50;

/**
 * Builds a DTO class from a table of checks.
 * `partial`: any field may be left out.
 * `checkedByService`: only unknown fields are refused here. The service runs the table together
 * with the rules that need stored data, so that the caller gets all errors at once.
 */
export function defineDto(name, checks, { partial = false, checkedByService = false } = {}) {
  const Dto = Object.defineProperty(class {}, 'name', { value: name });
  for (const [field, check] of Object.entries(checks)) {
    function validate(value, { object }) {
      if (!partial || value !== undefined) object[FOUND][field] = check(value);
      return !object[FOUND][field];
    }
    ValidateBy({ name: field, validator: { validate } })(Dto.prototype, field);
  }
  const requiredFields = Object.keys(checks).filter((key) => !partial && !checks[key].isOptional);
  return Object.assign(Dto, { checks, requiredFields, checkedByService });
}

// PostgreSQL answers with lower-case ids, and services compare them as text.
function normalize(value, { format, items, properties } = {}) {
  if (format === 'uuid' && typeof value === 'string') return value.toLowerCase();
  if (items && Array.isArray(value)) return value.map((entry) => normalize(entry, items));
  if (!properties || value?.constructor !== Object) return value;
  const copy = { ...value };
  for (const key in properties) if (key in copy) copy[key] = normalize(copy[key], properties[key]);
  return copy;
}

/** Returns the input as a plain object, or throws a 400 that names every bad field. */
export function readDto(Dto, input) {
  const { checks } = Dto;
  const fields = {};
  const unknown = [];
  for (const [field, value] of Object.entries(input)) {
    if (!Object.hasOwn(checks, field)) unknown.push(field);
    else if (value !== undefined) fields[field] = normalize(value, checks[field].schema);
  }
  if (Dto.checkedByService && unknown.length === 0) return fields;

  const dto = Object.assign(new Dto(), fields, { [FOUND]: {} });
  const errors = validateSync(dto, { forbidUnknownValues: false });
  const problems = [
    ...errors.flatMap(({ property }) =>
      Object.entries(problemsByPath(property, dto[FOUND][property])),
    ),
    ...unknown.slice(0, MAX_UNKNOWN_FIELDS_NAMED).map((field) => [field, UNKNOWN_FIELD]),
  ];
  if (problems.length > 0) throw badFields(Object.fromEntries(problems));
  return fields;
}
