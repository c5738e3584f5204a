import { useSettings } from '../stores/settings.store';
import { usePendingRequests } from './use-requests';
import { useStandingSeats } from './use-standing-seats';

/** How many requests wait for the driver. Counting them also readies the inbox. */
export function usePendingCount(): number {
  const isDriver = useSettings((settings) => settings.role === 'driver');
  const requests = usePendingRequests(isDriver);
  const weekly = useStandingSeats(
    { role: 'driver', status: 'pending' },
    isDriver,
  );
  return (requests.data?.length ?? 0) + (weekly.data?.length ?? 0);
}
