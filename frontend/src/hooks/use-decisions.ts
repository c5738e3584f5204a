import {
  type BulkResult,
  expiredByAccepting,
  type IncomingRequest,
  type SeatRequest,
} from '@carpool/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../services/toasts';
import { useExpiryWarning } from './use-expiry-warning';
import { useFormat } from './use-format';
import { useBulkDecision, useRequestAction } from './use-requests';
import { type SheetSubject, useSheetSubject } from './use-sheet-subject';

export interface Outcome extends BulkResult {
  request: IncomingRequest;
}

export type HeldSeat = Pick<SeatRequest, 'id' | 'passenger' | 'trip'>;

export interface Decisions {
  /** Asks first if that would make other requests expire. */
  accept: (requests: IncomingRequest[]) => Promise<void>;
  decline: (requests: IncomingRequest[], message?: string) => void;
  reopen: (requests: IncomingRequest[]) => void;
  remove: (seat: HeldSeat, message: string) => void;
  /** What is being done to this request, while the server has yet to answer. */
  inFlight: (request: IncomingRequest) => Action | undefined;
  /** The requests whose decline is being given a reason. */
  declining: SheetSubject<IncomingRequest[]>;
  /** The seat whose removal is being given one. */
  removing: SheetSubject<HeldSeat>;
  /** The result for each of several. */
  outcomes: SheetSubject<Outcome[]>;
}

type Action = 'accept' | 'decline' | 'reopen';

const DONE = {
  accept: 'requests.accepted',
  decline: 'requests.declined',
  reopen: 'requests.reopened',
} as const;

/** A driver's decisions on one request or many. `pending` is all that wait for them. */
export function useDecisions(
  pending: IncomingRequest[],
  onDecidedMany?: () => void,
): Decisions {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmExpiry = useExpiryWarning();
  const single = useRequestAction();
  const bulk = useBulkDecision();
  const declining = useSheetSubject<IncomingRequest[]>();
  const removing = useSheetSubject<HeldSeat>();
  const outcomes = useSheetSubject<Outcome[]>();
  const [latest, setLatest] = useState<{ action: Action; ids: string[] }>();

  function decideOne(
    action: Action,
    request: IncomingRequest,
    message?: string,
  ): void {
    const undo = {
      label: t('common.undo'),
      onPress: () => decide('reopen', [request]),
    };
    single.run(
      { id: request.id, action, message },
      {
        onDone: () =>
          showToast(t(DONE[action], { name: format.name(request.passenger) }), {
            action: action === 'decline' ? undo : undefined,
          }),
      },
    );
  }

  function decide(
    action: Action,
    requests: IncomingRequest[],
    message?: string,
  ): void {
    const ids = requests.map(({ id }) => id);
    setLatest({ action, ids });
    const [first] = requests;
    if (first && ids.length === 1) return decideOne(action, first, message);
    const onDone = (results: BulkResult[]): void => {
      onDecidedMany?.();
      outcomes.open(
        requests.map((request, index) => ({
          ...(results[index] as BulkResult),
          request,
        })),
      );
    };
    bulk.run({ ids, action, message }, { onDone });
  }

  return {
    async accept(requests) {
      const expiring = expiredByAccepting(requests, pending);
      if (await confirmExpiry(expiring)) decide('accept', requests);
    },
    decline(requests, message) {
      declining.close();
      decide('decline', requests, message);
    },
    reopen: (requests) => decide('reopen', requests),
    remove({ id, passenger }, message) {
      removing.close();
      setLatest(undefined);
      single.run(
        { id, action: 'cancel', message },
        {
          onDone: () =>
            showToast(t('requests.removed', { name: format.name(passenger) })),
        },
      );
    },
    inFlight: ({ id }) =>
      (single.isPending || bulk.isPending) && latest?.ids.includes(id)
        ? latest.action
        : undefined,
    declining,
    removing,
    outcomes,
  };
}
