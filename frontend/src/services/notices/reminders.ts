import { departureReminders, type Trip } from '@carpool/common';
import pLimit from 'p-limit';
import { cairoNow, useServerClock } from '../../stores/clock.store';
import { useSession } from '../../stores/session.store';
import type { TimedNotification } from '../device/notification-content';
import { replaceTimedNotifications } from '../device/notifications';
import { mayNotify } from '../device/permissions';
import { wordReminder } from './wording';

/** iOS keeps no more than 64 waiting. */
const MOST_REMINDERS = 50;

const inTurn = pLimit(1);

function remindersFor(upcoming: Trip[]): TimedNotification[] {
  const { now } = cairoNow();
  const { skewMs } = useServerClock.getState();
  return departureReminders(upcoming, now)
    .filter(({ at }) => at > now)
    .slice(0, MOST_REMINDERS)
    .map(({ trip, at }) => {
      const { title, lines } = wordReminder(trip);
      return {
        id: `reminder:${trip.id}`,
        at: at - skewMs,
        title,
        body: lines.join('\n'),
        destination: { name: 'TripDetail', params: { tripId: trip.id } },
      };
    });
}

/** Replaces every reminder, which withdraws those of changed and lost trips. */
export function setReminders(userId: string, upcoming: Trip[]): Promise<void> {
  return inTurn(async () => {
    if (userId !== useSession.getState().user?.id) return;
    await replaceTimedNotifications(mayNotify() ? remindersFor(upcoming) : []);
  });
}

export function clearReminders(): Promise<void> {
  return inTurn(() => replaceTimedNotifications([]));
}
