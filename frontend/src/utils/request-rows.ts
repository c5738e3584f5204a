import type { IncomingRequest } from '@carpool/common';

export const GROUPINGS = ['trip', 'rider'] as const;

export type Grouping = (typeof GROUPINGS)[number];

export type RequestRow =
  | {
      kind: 'heading';
      id: string;
      first: IncomingRequest;
      requests: IncomingRequest[];
    }
  | { kind: 'request'; id: string; request: IncomingRequest };

/** Soonest trip first, and on one trip whoever asked first. */
export function inAskingOrder(requests: IncomingRequest[]): IncomingRequest[] {
  const since = (a: string, b: string): number => Date.parse(a) - Date.parse(b);
  return [...requests].sort(
    (a, b) =>
      since(a.trip.departAt, b.trip.departAt) ||
      since(a.createdAt, b.createdAt),
  );
}

/**
 * A flat list of headings and requests. Groups keep the order in which they
 * first appear.
 */
export function toRequestRows(
  requests: IncomingRequest[],
  grouping: Grouping,
): RequestRow[] {
  const groups = new Map<string, IncomingRequest[]>();
  for (const request of requests) {
    const id = grouping === 'trip' ? request.tripId : request.passengerId;
    const group = groups.get(id) ?? [];
    group.push(request);
    groups.set(id, group);
  }
  return [...groups].flatMap(([id, listed]): RequestRow[] => {
    const group = grouping === 'trip' ? inAskingOrder(listed) : listed;
    const first = group[0] as IncomingRequest;
    return [
      { kind: 'heading', id, first, requests: group },
      ...group.map((request): RequestRow => ({
        kind: 'request',
        id: request.id,
        request,
      })),
    ];
  });
}
