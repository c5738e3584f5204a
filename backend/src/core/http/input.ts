// Checks DTOs with the parsers in common, which the app's forms use too.
import {
  type Field,
  idField,
  invalidFields,
  type Problem,
  problem,
  refuse,
} from '@carpool/common';
import {
  applyDecorators,
  Param,
  type Type as Class,
  ValidationPipe,
} from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform, Type } from 'class-transformer';
import {
  IsArray,
  IsObject,
  IsOptional,
  ValidateBy,
  ValidateNested,
  type ValidationError,
} from 'class-validator';

class Rejected {
  constructor(readonly fault: Problem) {}
}

interface Presence {
  optional?: boolean;
  /** Null is kept, to clear the stored value. Otherwise it counts as absent. */
  nullable?: boolean;
}

export function Parse(
  field: Field<unknown>,
  { optional = false, nullable = false }: Presence = {},
): PropertyDecorator {
  return applyDecorators(
    ApiProperty({
      ...field.schema,
      required: !optional,
      nullable,
    } as ApiPropertyOptions),
    Transform(({ obj, key }) => {
      const raw: unknown = obj[key];
      if (raw === null && (nullable || optional))
        return nullable ? null : undefined;
      const { value, fault } = field.parse(raw);
      return fault ? new Rejected(fault) : value;
    }),
    ValidateBy({
      name: 'parses',
      validator: {
        validate: (value: unknown) =>
          value === undefined ? optional : !(value instanceof Rejected),
      },
    }),
  );
}

/** A nested DTO, or with `list` an array of them. */
export function Nested(
  dto: Class,
  { optional = false, list = false } = {},
): PropertyDecorator {
  return applyDecorators(
    ApiProperty({ type: dto, isArray: list, required: !optional }),
    Type(() => dto),
    Transform(({ value }) => value ?? undefined),
    ...(optional ? [IsOptional()] : []),
    ...(list ? [IsArray()] : []),
    IsObject({ each: list }),
    ValidateNested(),
  );
}

/** An id in the path. One that can't exist is a 404, like one that doesn't. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, {
    transform: (raw: unknown) =>
      idField.parse(raw).value ?? refuse('not_found'),
  });
}

function faultsOf(errors: ValidationError[], prefix = ''): [string, Problem][] {
  return errors.flatMap(({ property, value, constraints, children = [] }) => {
    if (!constraints) return faultsOf(children, `${prefix}${property}.`);
    const fault =
      value instanceof Rejected
        ? value.fault
        : problem(value === undefined ? 'required' : 'invalid_value');
    return [[prefix + property, fault]];
  });
}

export class InputPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      exceptionFactory: (errors) =>
        invalidFields(Object.fromEntries(faultsOf(errors))),
    });
  }
}
