// Turns inbox notices into notifications, each once, whether the socket or a check finds it first.
import { missedNotices, type Notice } from '@carpool/common';
import { cairoNow } from '../../stores/clock.store';
import { useSession } from '../../stores/session.store';
import { useTold } from '../../stores/told.store';
import { realtime } from '../backend';
import { reportError } from '../crash-reports';
import { dismissNotification } from '../device/notifications';
import { notifier } from './chosen-notifier';
import { destinationOf } from './destination';
import { fetchInbox } from './inbox-service';
import { wordNotice } from './wording';

const IDS_KEPT = 100;

async function announce(userId: string, notice: Notice): Promise<void> {
  const { ids } = useTold.getState();
  const isSignedIn = userId === useSession.getState().user?.id;
  if (!isSignedIn || ids.includes(notice.id)) return;
  useTold.setState({ ids: [notice.id, ...ids].slice(0, IDS_KEPT) });
  const { title, lines } = wordNotice(notice);
  await notifier.notify(userId, {
    id: notice.id,
    noticeId: notice.id,
    title,
    body: lines.join('\n'),
    destination: destinationOf(notice),
  });
}

export async function announceMissed(userId: string): Promise<void> {
  const { items } = await fetchInbox();
  const missed = missedNotices(items, useTold.getState().ids, cairoNow().now);
  for (const notice of missed) await announce(userId, notice);
}

/** Returns the function that stops it. */
export function announceNotices(userId: string): () => void {
  const stops = [
    realtime.on('connect', () => announceMissed(userId).catch(reportError)),
    realtime.on('notice', (notice) =>
      announce(userId, notice).catch(reportError),
    ),
    realtime.on('notice:withdrawn', ({ id }) =>
      dismissNotification(id).catch(reportError),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
