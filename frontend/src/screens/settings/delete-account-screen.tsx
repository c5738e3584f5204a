import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/app-text';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { Column, Row } from '../../components/ui/layout';
import { Screen } from '../../components/ui/screen';
import { useMyTrips } from '../../hooks/use-trips';
import { useWrite } from '../../hooks/use-write';
import { deleteAccount } from '../../services/account-service';
import { showToast } from '../../services/toasts';
import { askToConfirm } from '../../stores/confirmation.store';

const EFFECTS = [
  ['rides', 'car-outline'],
  ['data', 'trash-outline'],
  ['circles', 'people-outline'],
  ['history', 'time-outline'],
  ['number', 'call-outline'],
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnTrip = Boolean(useMyTrips('active').data?.length);
  const deletion = useWrite<void, void>(deleteAccount);
  const askToDelete = async (): Promise<void> => {
    const agreed = await askToConfirm({
      title: t('settings.deletion.question'),
      message: t('settings.deletion.intro'),
      action: t('settings.deletion.action'),
      isDestructive: true,
    });
    const onDone = (): void => showToast(t('settings.deletion.done'));
    if (agreed) deletion.run(undefined, { onDone });
  };

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <Button
          kind="danger"
          label={t('settings.deletion.action')}
          onPress={askToDelete}
          busy={deletion.isPending}
          disabled={isOnTrip}
          writes
        />
      }
    >
      {isOnTrip && <Banner text={t('settings.deletion.activeTrip')} />}
      <AppText bold>{t('settings.deletion.intro')}</AppText>
      <Card>
        <Column gap="l">
          {EFFECTS.map(([effect, icon]) => (
            <Row key={effect} gap="m">
              <Icon name={icon} size={24} />
              <AppText grow>{t(`settings.deletion.${effect}`)}</AppText>
            </Row>
          ))}
        </Column>
      </Card>
    </Screen>
  );
}
