import {
  type Field,
  parseFields,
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
    return {
      ...this.given,
      ...parseFields(fields, this.given, () => false),
    } as Input;
  }
}

/** Keyed like `POST /trips/:id/start`. */
export type Routes = Record<string, (call: Call) => unknown>;
