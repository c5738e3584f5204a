import type { ErrorBody, Field } from '@carpool/common';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { describeProblem } from '../services/i18n';

type Fields<Values> = { [Name in keyof Values]?: Field<unknown> };

/** The values with each one that has a parser replaced by its result. */
export type ParsedValues<Values, Parsers> = {
  [Name in keyof Values]: Name extends keyof Parsers
    ? Parsers[Name] extends Field<infer Value>
      ? Value
      : Values[Name]
    : Values[Name];
};

export type FieldsForm<Values extends FieldValues, Parsers> = UseFormReturn<
  Values,
  unknown,
  ParsedValues<Values, Parsers>
> & {
  /** Puts the server's field errors beside their inputs. For a write's `onRefused`. */
  showRefusal: (refusal: ErrorBody) => boolean;
};

/**
 * A form that checks its values with the server's own parsers. `inputFor` names
 * the input that shows a server field which has none of its own.
 */
export function useFieldsForm<
  Values extends FieldValues,
  Parsers extends Fields<Values>,
>(
  defaultValues: Values,
  parsers: Parsers,
  inputFor: Record<string, Path<Values>> = {},
): FieldsForm<Values, Parsers> {
  type Output = ParsedValues<Values, Parsers>;
  const resolver: Resolver<Values, unknown, Output> = (raw) => {
    const values: FieldValues = { ...raw };
    const errors: Record<string, { type: string; message: string }> = {};
    for (const name of Object.keys(defaultValues)) {
      const parsed = parsers[name]?.parse(raw[name]);
      if (parsed?.fault)
        errors[name] = {
          type: parsed.fault.code,
          message: describeProblem(parsed.fault),
        };
      else if (parsed) values[name] = parsed.value;
    }
    return Object.keys(errors).length
      ? { values: {}, errors: errors as FieldErrors<Values> }
      : { values: values as Output, errors: {} };
  };
  const form = useForm({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver,
  });

  function showRefusal({ fields = {} }: ErrorBody): boolean {
    const shown = Object.entries(fields).map(([path, fault]) => {
      const [root = path] = path.split('.');
      const input = inputFor[root] ?? (root as Path<Values>);
      if (!(input in defaultValues)) return false;
      form.setError(
        input,
        { type: fault.code, message: describeProblem(fault) },
        { shouldFocus: true },
      );
      return true;
    });
    return shown.length > 0 && shown.every(Boolean);
  }

  return { ...form, showRefusal };
}
