import type { Person } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { showToast } from '../../services/toasts';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

/** Shows only for someone who shares their number with the reader. */
export function CallButton({
  person,
  kind = 'link',
}: {
  person: Person;
  kind?: 'link' | 'outline' | 'icon';
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { phone } = person;
  if (!phone) return null;
  const showNumber = (): void =>
    showToast(t('requests.cannotCall', { phone: `\u2066${phone}\u2069` }), {
      isError: true,
    });
  const button = {
    icon: 'call-outline',
    name: t('requests.callNamed', { name: format.name(person) }),
    onPress: () => void Linking.openURL(`tel:${phone}`).catch(showNumber),
  } as const;
  return kind === 'icon' ? (
    <IconButton {...button} colour="primary" />
  ) : (
    <Button {...button} kind={kind} label={t('requests.call')} />
  );
}
