import type { Gender } from '../users/user.ts';

/** A user with the ties that decide what they may see and book. */
export interface Viewer {
  id: string;
  displayName: string;
  gender: Gender;
  circleIds: string[];
  /** People whom they blocked, or who blocked them. */
  blockedIds: string[];
  /** Drivers who accept their requests at once. */
  trustedByIds: string[];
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
