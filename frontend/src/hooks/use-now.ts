import { useEffect, useState } from 'react';
import { type CairoNow, cairoNow, useServerClock } from '../stores/clock.store';

/** The server's time, read again at each interval. */
export function useNow(intervalMs = 30_000): CairoNow {
  const [now, setNow] = useState(() => cairoNow());
  useEffect(() => {
    const update = (): void => setNow(cairoNow());
    const timer = setInterval(update, intervalMs);
    const unsubscribe = useServerClock.subscribe(update);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
