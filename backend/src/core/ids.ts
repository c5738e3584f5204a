import { v7 } from 'uuid';

/** Ids rise with time, so they break ties between rows made in one instant. */
export function newId(): string {
  return v7();
}
