// What runs for a signed-in account with or without a screen, and what sign-out takes off the phone.
import { useLink } from '../stores/link.store';
import { NO_RIDES, usePositions, useRides } from '../stores/live.store';
import { useSession } from '../stores/session.store';
import { useTold } from '../stores/told.store';
import { forgetAddresses } from './addresses';
import { realtime } from './backend';
import { reportError } from './crash-reports';
import { setBackgroundCheck } from './device/background-check';
import { dismissAllNotifications } from './device/notifications';
import { showRideStatus } from './live/ride-status';
import { followRides } from './live/rides';
import { endLocationFeed, sharePosition } from './live/sharing';
import { announceNotices } from './notices/announcer';
import { notifier } from './notices/chosen-notifier';
import { clearReminders } from './notices/reminders';
import { forgetSession } from './saved-session';

function startTasks(token: string, userId: string): () => void {
  const stops = [
    realtime.on('unauthorized', forgetSession),
    realtime.on('connect', () => useLink.setState({ isLost: false })),
    realtime.on('connect_error', () => useLink.setState({ isLost: true })),
    followRides(),
    // Before sharing, which drops a ride that overran while the app was closed.
    showRideStatus(userId),
    sharePosition(userId),
    announceNotices(userId),
  ];
  realtime.connect(token);
  setBackgroundCheck(true).catch(reportError);
  return () => {
    stops.forEach((stop) => stop());
    realtime.disconnect();
    useLink.setState({ isLost: false });
  };
}

function clearPhone(): void {
  const { rides } = useRides.getState();
  useRides.setState(NO_RIDES);
  usePositions.setState({}, true);
  useTold.setState({ ids: [] });
  forgetAddresses();
  for (const step of [
    ...rides.map(({ trip }) => notifier.endLiveStatus(trip.id)),
    endLocationFeed(),
    clearReminders(),
    dismissAllNotifications(),
    setBackgroundCheck(false),
  ]) {
    step.catch(reportError);
  }
}

/** Call it once, when the stores are loaded. */
export function runSessionTasks(): void {
  let stop: (() => void) | undefined;
  const follow = (): void => {
    stop?.();
    const { token, user } = useSession.getState();
    stop = token && user ? startTasks(token, user.id) : undefined;
    if (!stop) clearPhone();
  };
  follow();
  useSession.subscribe((now, before) => {
    if (now.token !== before.token || now.user?.id !== before.user?.id)
      follow();
  });
}
