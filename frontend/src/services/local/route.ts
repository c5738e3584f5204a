import {
  type Field,
  invalidFields,
  type Problem,
  refuse,
  type UserRecord,
} from '@carpool/common';
import type { Memory } from './memory';

export class Call {
  constructor(
    readonly memory: Memory,
    /** The path's `:id`. */
    readonly id: string,
    private readonly given: Record<string, unknown>,
  ) {}

  get me(): UserRecord {
    return this.memory.signedInUser() ?? refuse('profile_required');
  }

  /** The body or the query, with each value that has a parser put through it. */
  input<Input>(fields: Record<string, Field<unknown>> = {}): Input {
    const values = { ...this.given };
    const faults: Record<string, Problem> = {};
    for (const [name, field] of Object.entries(fields)) {
      if (values[name] == null) continue;
      const { value, fault } = field.parse(values[name]);
      if (fault) faults[name] = fault;
      values[name] = value;
    }
    if (Object.keys(faults).length) throw invalidFields(faults);
    return values as Input;
  }
}

/** Keyed like `POST /trips/:id/start`. */
export type Routes = Record<string, (call: Call) => unknown>;
