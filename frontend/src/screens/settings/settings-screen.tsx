import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Settings')}>{null}</Screen>;
}
