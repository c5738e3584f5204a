import type { CairoClock } from '@carpool/common';
import { useServerClock } from '../stores/clock.store';
import { api } from './api';

export async function syncClock(): Promise<CairoClock> {
  const clock = await api.get<CairoClock>('/clock');
  useServerClock.setState({
    skewMs: Date.parse(clock.now) - Date.now(),
    offsetMinutes: clock.offsetMinutes,
  });
  return clock;
}
