import { PROBLEMS, type ProblemCode } from './catalogue.ts';

export type ProblemParams = Record<string, string | number | string[]>;

export interface Problem {
  code: ProblemCode;
  /** English. The app shows its own translation of `code` and `params`. */
  message: string;
  params?: ProblemParams;
}

/** The body of every error reply. */
export interface ErrorBody extends Problem {
  fields?: Record<string, Problem>;
}

export function problem(code: ProblemCode, params?: ProblemParams): Problem {
  const message = PROBLEMS[code][1].replace(/{{(\w+)}}/g, (_, name: string) =>
    [params?.[name]].flat().join(', '),
  );
  return params ? { code, message, params } : { code, message };
}

/** A rule's "no". Rules throw it before they change anything. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(body: ErrorBody) {
    super(body.message);
    this.status = PROBLEMS[body.code][0];
    this.body = body;
  }
}

export function refuse(code: ProblemCode, params?: ProblemParams): never {
  throw new Refusal(problem(code, params));
}

/** A 400 that puts each problem beside its field. */
export function invalidFields(fields: Record<string, Problem>): Refusal {
  const message = Object.entries(fields)
    .map(([name, fault]) => `${name}: ${fault.message}`)
    .join(' ');
  return new Refusal({ code: 'invalid_input', message, fields });
}

export function refuseField(
  field: string,
  code: ProblemCode,
  params?: ProblemParams,
): never {
  throw invalidFields({ [field]: problem(code, params) });
}

/** The fault is the reply's own code and status, and also stands beside the field. */
export function refuseAt(field: string, code: ProblemCode): never {
  throw new Refusal({ ...problem(code), fields: { [field]: problem(code) } });
}

export function refuseCode(code: 'wrong_code' | 'code_expired'): never {
  return refuseAt('code', code);
}
