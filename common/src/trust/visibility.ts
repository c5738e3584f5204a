import type { NamedPerson } from '../users/user.ts';

/** A user with the ties that decide what they may see and book. */
export interface Viewer extends NamedPerson {
  photoId: string | null;
  tripsCompleted: number;
  circleIds: string[];
  /** People whom they blocked, or who blocked them. */
  blockedIds: string[];
  /** Drivers who accept their requests at once. */
  trustedByIds: string[];
  circlesOnly?: boolean;
  /** The account is deleted or suspended. */
  isClosed?: boolean;
}

/** Whom a trip or a schedule is offered to. */
export interface Audience {
  driverId: string;
  circleIds: string[];
  womenOnly: boolean;
}

export function isOfferedTo(offer: Audience, viewer: Viewer): boolean {
  return (
    offer.driverId === viewer.id ||
    (!viewer.blockedIds.includes(offer.driverId) &&
      (!offer.womenOnly || viewer.gender === 'female') &&
      (offer.circleIds.length === 0 ||
        offer.circleIds.some((id) => viewer.circleIds.includes(id))))
  );
}

/** What search and alerts may offer. A ride that they leave out for `circlesOnly` can still be opened. */
export function isSuggestedTo(
  offer: Audience,
  viewer: Viewer,
  driverCircleIds: string[],
): boolean {
  return (
    isOfferedTo(offer, viewer) &&
    (!viewer.circlesOnly ||
      driverCircleIds.some((id) => viewer.circleIds.includes(id)))
  );
}
