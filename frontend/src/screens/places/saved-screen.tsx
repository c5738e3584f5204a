import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/screen';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Saved')}>{null}</Screen>;
}
