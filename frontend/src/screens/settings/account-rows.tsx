import { formatPhone } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/app-text';
import { LinkRow } from '../../components/ui/link-row';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useMe } from '../../hooks/use-me';
import { useWrite } from '../../hooks/use-write';
import { exportAccount, leaveThisPhone } from '../../services/account-service';
import { HAS_SERVER } from '../../services/backend';
import { askToConfirm } from '../../stores/confirmation.store';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone = '' } = useMe();
  const isOffline = useIsOffline();
  const dataExport = useWrite<void, void>(exportAccount);
  const askToSignOut = async (): Promise<void> => {
    const agreed = await askToConfirm({
      title: t('settings.signOutQuestion'),
      message: t('settings.signOutEffect'),
      action: t('settings.signOut'),
    });
    if (agreed) await leaveThisPhone();
  };

  return (
    <>
      <AppText variant="meta">
        {t('settings.signedInAs', { phone: formatPhone(phone) })}
      </AppText>
      {HAS_SERVER && (
        <LinkRow
          icon="download-outline"
          label={t('settings.export')}
          detail={t(
            dataExport.isPending ? 'settings.exporting' : 'settings.exportHint',
          )}
          onPress={() => dataExport.run()}
          disabled={isOffline || dataExport.isPending}
        />
      )}
      <LinkRow
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={askToSignOut}
      />
      <LinkRow
        icon="trash-outline"
        colour="danger"
        label={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
