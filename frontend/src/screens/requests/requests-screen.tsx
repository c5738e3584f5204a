import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/screen';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Requests')}>{null}</Screen>;
}
