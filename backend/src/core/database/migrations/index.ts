import { Migration0001Initial } from './0001-initial.ts';

/** Add to it; never change one that was released. */
export const MIGRATIONS = [Migration0001Initial];
