import * as parts from './parts';

/** A phone has them at once. In a browser they arrive after the first screen. */
export function useParts(): typeof parts | undefined {
  return parts;
}
