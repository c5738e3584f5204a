import { useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/screen';
import { TextTabs } from '../../components/ui/text-tabs';
import type { ScreenProps } from '../../utils/routes';
import { PlacesList } from './places-list';
import { RoutesList } from './routes-list';

const TABS = ['places', 'routes'] as const;

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<ScreenProps<'SavedPage'>['route']>();
  const [tab, setTab] = useState(params?.tab ?? 'places');
  return (
    <Screen fill title={t('common.tabs.Saved')}>
      <TextTabs
        tabs={TABS.map((value) => ({
          value,
          label: t(`places.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'places' ? <PlacesList /> : <RoutesList />}
    </Screen>
  );
}
