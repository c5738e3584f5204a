/** How many requests wait for the driver, for the tab's badge. */
export function usePendingCount(): number {
  return 0;
}
