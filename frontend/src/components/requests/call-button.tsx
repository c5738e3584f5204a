import type { Person } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { showToast } from '../../services/toasts';
import { Button } from '../ui/button';

/** Shows only for someone who shares their number with the reader. */
export function CallButton({
  person,
  kind = 'link',
}: {
  person: Person;
  kind?: 'link' | 'outline';
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { phone } = person;
  if (!phone) return null;
  const showNumber = (): void =>
    showToast(t('requests.cannotCall', { phone: `\u2066${phone}\u2069` }), {
      isError: true,
    });
  return (
    <Button
      kind={kind}
      icon="call-outline"
      label={t('requests.call')}
      name={t('requests.callNamed', { name: format.name(person) })}
      onPress={() => void Linking.openURL(`tel:${phone}`).catch(showNumber)}
    />
  );
}
