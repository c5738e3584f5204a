// Many decisions at once. Each stands or falls alone.
import { idField, setOf } from '../core/fields.ts';
import { LIMITS } from '../core/limits.ts';
import type { ProblemCode } from '../problems/catalogue.ts';
import { type ProblemParams, refuse } from '../problems/refusal.ts';
import { type Ledger, refusalOf } from '../trips/ledger.ts';
import type { RequestStatus } from '../trips/records.ts';
import { REQUEST_RULES } from './decide.ts';

/** In the order in which they are carried out. */
const BULK_ACTIONS = ['accept', 'decline', 'reopen'] as const;

export type BulkAction = (typeof BULK_ACTIONS)[number];

export interface BulkInput extends Partial<Record<BulkAction, string[]>> {
  /** For the declined riders. */
  message?: string;
}

export interface BulkResult {
  id: string;
  /** Absent for a request that the caller may not see. */
  status?: RequestStatus;
  /** Why it was refused. */
  code?: ProblemCode;
  params?: ProblemParams;
}

export const requestIdsField = setOf(idField, { max: LIMITS.bulkDecision });

export function idsToDecide(input: BulkInput): string[] {
  const ids = BULK_ACTIONS.flatMap((action) => input[action] ?? []);
  const max = LIMITS.bulkDecision;
  return ids.length > max ? refuse('too_many', { max }) : ids;
}

export function decideMany(
  ledger: Ledger,
  driverId: string,
  input: BulkInput,
): BulkResult[] {
  return BULK_ACTIONS.flatMap((action) =>
    (input[action] ?? []).map((id) => {
      const message = action === 'decline' ? input.message : undefined;
      const refusal = refusalOf(() =>
        REQUEST_RULES[action](ledger, driverId, id, message),
      );
      const { code, params } = refusal ?? {};
      if (code === 'not_found') return { id, code };
      return { id, status: ledger.request(id).status, code, params };
    }),
  );
}
