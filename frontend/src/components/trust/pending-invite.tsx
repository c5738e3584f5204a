import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { phoneLinkTo } from '../../services/invites';
import { usePendingInvite } from '../../stores/invite.store';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

/** A shared link opens in the browser; this passes it on to the installed app. */
export function OpenInAppButton(): ReactElement | null {
  const { t } = useTranslation();
  const { inviteCode } = usePendingInvite();
  return inviteCode && Platform.OS === 'web' ? (
    <Button
      kind="link"
      icon="phone-portrait-outline"
      label={t('trust.join.openInApp')}
      onPress={() => window.location.assign(phoneLinkTo(inviteCode))}
    />
  ) : null;
}

/** Tells someone who opened a link why they were asked to sign in. */
export function PendingInviteBanner(): ReactElement | null {
  const { t } = useTranslation();
  return usePendingInvite().inviteCode ? (
    <Banner icon="people-outline" text={t('trust.join.signInFirst')}>
      <OpenInAppButton />
    </Banner>
  ) : null;
}
