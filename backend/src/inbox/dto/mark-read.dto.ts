import { idField, LIMITS, setOf } from '@carpool/common';
import { Parse } from '../../core/http/input.ts';

export class MarkReadDto {
  /** Without it, every notice. */
  @Parse(setOf(idField, { max: LIMITS.page }), { optional: true })
  ids?: string[];
}
