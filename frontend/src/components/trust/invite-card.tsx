import { formatInviteCode } from '@carpool/common';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { webLinkTo } from '../../services/invites';
import { shareText } from '../../services/sharing';
import { showToast } from '../../services/toasts';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';

interface Props {
  name: string;
  inviteCode: string;
}

export function InviteCard({ name, inviteCode }: Props): ReactElement {
  const { t } = useTranslation();
  const code = formatInviteCode(inviteCode);
  const copy = async (): Promise<void> => {
    await setStringAsync(inviteCode);
    showToast(t('trust.invite.copied'));
  };
  const share = async (): Promise<void> => {
    // The link is added as it is: the marks that `t` puts around a value would break it.
    const message = `${t('trust.invite.message', { name, code })}\n${webLinkTo(inviteCode)}`;
    if ((await shareText(message)) === 'copied') {
      showToast(t('trust.invite.messageCopied'));
    }
  };

  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <AppText variant="meta">{t('trust.invite.code')}</AppText>
          <AppText
            variant="display"
            selectable
            maxFontSizeMultiplier={1.1}
            testID="invite-code"
          >
            {code}
          </AppText>
        </Column>
        <IconButton
          icon="copy-outline"
          name={t('trust.invite.copy')}
          onPress={copy}
        />
      </Row>
      <AppText variant="meta">{t('trust.invite.hint')}</AppText>
      <Button
        icon="share-social-outline"
        label={t('trust.invite.share')}
        onPress={share}
      />
    </Card>
  );
}
