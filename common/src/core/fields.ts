// The parsers behind every input. Forms and DTOs both use them.
import type { ProblemCode } from '../problems/catalogue.ts';
import {
  invalidFields,
  type Problem,
  problem,
  type ProblemParams,
} from '../problems/refusal.ts';
import { isLocalDate } from './calendar.ts';
import { cleanNumeric, withoutInvisibleMarks } from './digits.ts';
import { LIMITS } from './limits.ts';
import { EGYPT } from './point.ts';

export type Parsed<Value> =
  { value: Value; fault?: undefined } | { value?: undefined; fault: Problem };

export interface Field<Value> {
  parse: (raw: unknown) => Parsed<Value>;
  /** JSON Schema, for the API's documentation. */
  schema: Record<string, unknown>;
}

export function fault(
  code: ProblemCode,
  params?: ProblemParams,
): { fault: Problem } {
  return { fault: problem(code, params) };
}

/** The values that `fields` names, parsed. Refuses with every fault at once. */
export function parseFields(
  fields: Record<string, Field<unknown>>,
  given: Record<string, unknown>,
  isRequired: (name: string) => boolean,
): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  const faults: Record<string, Problem> = {};
  for (const [name, field] of Object.entries(fields)) {
    if (given[name] == null && !isRequired(name)) continue;
    const parsed = field.parse(given[name]);
    if (parsed.fault) faults[name] = parsed.fault;
    else values[name] = parsed.value;
  }
  if (Object.keys(faults).length) throw invalidFields(faults);
  return values;
}

export function defineField<Value>(
  schema: Field<Value>['schema'],
  parse: Field<Value>['parse'],
): Field<Value> {
  return {
    schema,
    parse: (raw) => (raw == null ? fault('required') : parse(raw)),
  };
}

/** A field of digits and signs, cleaned before `parse` sees it. */
export function numericField<Value>(
  schema: Field<Value>['schema'],
  parse: (clean: string) => Parsed<Value>,
): Field<Value> {
  return defineField(schema, (raw) => {
    if (typeof raw !== 'string' && typeof raw !== 'number') {
      return fault('invalid_value');
    }
    const clean = cleanNumeric(String(raw));
    return clean ? parse(clean) : fault('required');
  });
}

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

export function text(max: number, { mayBeEmpty = false } = {}): Field<string> {
  return defineField({ type: 'string', maxLength: max }, (raw) => {
    if (typeof raw !== 'string') return fault('invalid_value');
    if (UNSTORABLE.test(raw)) return fault('invalid_characters');
    const value = raw.trim();
    if (!withoutInvisibleMarks(value).trim()) {
      return mayBeEmpty ? { value: '' } : fault('required');
    }
    return [...value].length > max ? fault('too_long', { max }) : { value };
  });
}

export function integer(min: number, max: number): Field<number> {
  const schema = { type: 'integer', minimum: min, maximum: max };
  return numericField(schema, (clean) => {
    const ungrouped = clean.replace(/^(\d{1,3})[,٬ ](\d{3})$/, '$1$2');
    if (!/^-?\d+([.٫]00?)?$/.test(ungrouped))
      return fault('not_a_whole_number');
    const value = Number.parseInt(ungrouped, 10);
    return value < min || value > max
      ? fault('out_of_range', { min, max })
      : { value };
  });
}

function coordinate(min: number, max: number): Field<number> {
  const schema = { type: 'number', minimum: min, maximum: max };
  return numericField(schema, (clean) => {
    const value = Number(clean.replace('٫', '.'));
    if (Number.isNaN(value)) return fault('not_a_number');
    return value < min || value > max ? fault('outside_egypt') : { value };
  });
}

export function oneOf<const Value extends string>(
  values: readonly Value[],
): Field<Value> {
  return defineField({ type: 'string', enum: values }, (raw) => {
    const value = values.find((candidate) => candidate === raw);
    return value ? { value } : fault('invalid_value');
  });
}

/** A list without repeats, in the order given. */
export function setOf<Value>(
  item: Field<Value>,
  { max, mayBeEmpty = true }: { max: number; mayBeEmpty?: boolean },
): Field<Value[]> {
  const schema = { type: 'array', items: item.schema, maxItems: max };
  return defineField(schema, (raw) => {
    if (!Array.isArray(raw)) return fault('invalid_value');
    if (raw.length > max) return fault('too_many', { max });
    if (!raw.length && !mayBeEmpty) return fault('required');
    const values = new Set<Value>();
    for (const entry of raw) {
      const parsed = item.parse(entry);
      if (parsed.fault) return parsed;
      values.add(parsed.value);
    }
    return { value: [...values] };
  });
}

export const flagField = defineField<boolean>({ type: 'boolean' }, (raw) => {
  if (raw === true || raw === 'true') return { value: true };
  if (raw === false || raw === 'false') return { value: false };
  return fault('invalid_value');
});

export const idField = defineField<string>(
  { type: 'string', format: 'uuid' },
  (raw) =>
    typeof raw === 'string' &&
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(raw)
      ? { value: raw.toLowerCase() }
      : fault('invalid_value'),
);

export const dateField = numericField<string>(
  { type: 'string', format: 'date' },
  (value) => (isLocalDate(value) ? { value } : fault('invalid_date')),
);

export const timeField = numericField<string>(
  { type: 'string', example: '07:30' },
  (clean) =>
    /^([01]?\d|2[0-3]):[0-5]\d$/.test(clean)
      ? { value: clean.padStart(5, '0') }
      : fault('invalid_time'),
);

const TIME_WITH_OFFSET =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)?$/;

/** ISO 8601; `toInstant` reads it. */
export const dateTimeField = numericField<string>(
  { type: 'string', example: '2027-01-10T07:30' },
  (value) =>
    isLocalDate(value.slice(0, 10)) && TIME_WITH_OFFSET.test(value.slice(10))
      ? { value }
      : fault('invalid_date_time'),
);

export const weekdaysField = setOf(integer(0, 6), {
  max: 7,
  mayBeEmpty: false,
});
export const noteField = text(LIMITS.noteLength, { mayBeEmpty: true });

export const pointFields = {
  lat: coordinate(EGYPT.south, EGYPT.north),
  lng: coordinate(EGYPT.west, EGYPT.east),
  address: text(LIMITS.addressLength),
};
