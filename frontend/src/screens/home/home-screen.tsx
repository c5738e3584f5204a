import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/screen';
import { useMe } from '../../hooks/use-me';
import { NextTrip } from './next-trip';
import { RoleSwitch } from './role-switch';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [firstName] = useMe().displayName.split(/\s/);
  return (
    <Screen title={t('home.greeting', { name: firstName })}>
      <RoleSwitch />
      <NextTrip />
    </Screen>
  );
}
