import { inviteCodeInLink, invitePath } from '@carpool/common';
import { usePendingInvite } from '../stores/invite.store';
import { watchLinks } from './opened-links';
import { SERVER_URL } from './server-address';

/** Chat apps make only web addresses tappable, so this is the one to share. */
export function webLinkTo(inviteCode: string): string {
  return `${SERVER_URL.replace(/\/$/, '')}/app/${invitePath(inviteCode)}`;
}

/** The scheme is the one in `app.config.ts`. */
export function phoneLinkTo(inviteCode: string): string {
  return `sharedride://${invitePath(inviteCode)}`;
}

export function watchInvites(): () => void {
  const loaded = usePendingInvite.persist.rehydrate();
  return watchLinks(async (url) => {
    await loaded;
    const inviteCode = inviteCodeInLink(url);
    if (inviteCode) await usePendingInvite.setState({ inviteCode });
  });
}

export function forgetInvite(): void {
  usePendingInvite.setState({ inviteCode: null });
}
