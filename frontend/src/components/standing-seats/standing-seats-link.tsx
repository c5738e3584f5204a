import { needsAttention } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStandingSeats } from '../../hooks/use-standing-seats';
import { Card } from '../ui/card';
import { LinkRow } from '../ui/link-row';

/** For My Trips. It shows once the user has asked for a standing seat. */
export function StandingSeatsLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seats = useStandingSeats({ role: 'rider' }).data ?? [];
  if (seats.length === 0) return null;
  const open = seats.filter(({ reason }) => !reason);
  const only = seats.length === 1 ? seats[0] : undefined;
  const isUrgent = open.some(needsAttention);
  const detail = isUrgent
    ? t('standingSeats.needsAttention')
    : t(`standingSeats.status.${(open[0] ?? seats[0])?.status ?? 'cancelled'}`);
  return (
    <Card>
      <LinkRow
        icon={isUrgent ? 'alert-circle' : 'repeat'}
        colour={isUrgent ? 'pin' : undefined}
        label={t('standingSeats.title')}
        detail={
          open.length > 1 && !isUrgent
            ? t('standingSeats.count', { count: open.length })
            : detail
        }
        onPress={() =>
          only
            ? navigation.navigate('StandingSeat', { standingSeatId: only.id })
            : navigation.navigate('StandingSeats')
        }
      />
    </Card>
  );
}
