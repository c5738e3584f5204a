import { type ErrorBody, Refusal } from '@carpool/common';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { describeProblem, i18n } from '../services/i18n';
import { type QueryGroup, refreshGroups } from '../services/query-cache';
import { showToast } from '../services/toasts';

export interface WriteHandlers<Reply> {
  onDone?: (reply: Reply) => void;
  /** Return true if the refusal was shown, as a form's `showRefusal` does. Else it is a toast. */
  onRefused?: (refusal: ErrorBody) => boolean;
}

export interface Write<Input, Reply> {
  run: (input: Input, handlers?: WriteHandlers<Reply>) => void;
  isPending: boolean;
}

export function describeError(error: unknown): string {
  if (!(error instanceof Refusal)) return i18n.t('common.unreachable');
  return describeProblem(
    Object.values(error.body.fields ?? {})[0] ?? error.body,
  );
}

/**
 * A call that changes something. Success or a conflict refreshes `groups`, and a
 * failure shows a toast with Retry. `send` gets the idempotency key for a POST.
 */
export function useWrite<Input, Reply>(
  send: (input: Input, key: string) => Promise<Reply>,
  groups: QueryGroup[] = [],
): Write<Input, Reply> {
  const queries = useQueryClient();
  // Kept until a definite answer, so that no retry can do the thing twice.
  const key = useRef<string>(undefined);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => send(input, (key.current ??= randomUUID())),
  });

  function run(input: Input, handlers: WriteHandlers<Reply> = {}): void {
    const succeed = (reply: Reply): void => {
      key.current = undefined;
      void refreshGroups(queries, groups);
      handlers.onDone?.(reply);
    };
    const fail = (error: unknown): void => {
      if (!(error instanceof Refusal) || error.status >= 500) {
        const retry = {
          label: i18n.t('common.retry'),
          onPress: () => run(input, handlers),
        };
        return showToast(describeError(error), {
          isError: true,
          action: retry,
        });
      }
      key.current = undefined;
      if ([404, 409].includes(error.status))
        void refreshGroups(queries, groups);
      if (!handlers.onRefused?.(error.body))
        showToast(describeError(error), { isError: true });
    };
    void mutateAsync(input).then(succeed, fail);
  }

  return { run, isPending };
}
