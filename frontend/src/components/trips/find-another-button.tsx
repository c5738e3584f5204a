import { endOf, startOf, type Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { Button } from '../ui/button';

/** Searches a trip's route at its time or, once that has passed, from now. */
export function FindAnotherButton({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localDate: date, localTime: time } = trip;
  const isAhead = Date.parse(trip.departAt) > useNow().now;
  const search = {
    from: startOf(trip),
    to: endOf(trip),
    ...(isAhead && { date, time }),
  };
  return (
    <Button
      icon="search"
      label={t('tripDetail.findAnother')}
      onPress={() => navigation.navigate('RouteSearch', search)}
    />
  );
}
