import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import type { IconName } from './icon';
import { EmptyState } from './states';

/** For a screen whose subject no longer exists, where leaving is all there is to do. */
export function GoneState(props: {
  icon: IconName;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <Button
        kind="outline"
        label={t('common.goBack')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
