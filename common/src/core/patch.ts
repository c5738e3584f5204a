/** Leaves out undefined values, so that spreading a patch erases nothing. */
export function givenValues<Patch extends object>(patch: Patch): Patch {
  return Object.fromEntries(
    Object.entries(patch).filter(([, value]) => value !== undefined),
  ) as Patch;
}
