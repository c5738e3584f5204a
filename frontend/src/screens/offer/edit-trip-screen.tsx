import type { Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExtraFields } from '../../components/offer/extra-fields';
import { RouteFields } from '../../components/offer/route-fields';
import { SeatFields } from '../../components/offer/seat-fields';
import { WhenFields } from '../../components/offer/when-fields';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { PendingState } from '../../components/ui/states';
import { useFormat } from '../../hooks/use-format';
import { useRideForm } from '../../hooks/use-ride-form';
import { useEditTrip, useTrip } from '../../hooks/use-trips';
import { showToast } from '../../services/toasts';
import { useLanguage } from '../../stores/settings.store';
import {
  changedFields,
  type Ride,
  rideOfTrip,
  savedRide,
  toTripInput,
} from '../../utils/ride-values';
import type { ScreenProps } from '../../utils/routes';

function TripForm({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [opened] = useState(trip);
  const values = rideOfTrip(opened, useLanguage());
  const form = useRideForm(values, false);
  const edit = useEditTrip();

  function leave(): void {
    form.markSaved();
    navigation.goBack();
  }

  function save(ride: Ride): void {
    const patch = changedFields(
      toTripInput(savedRide(values, opened)),
      toTripInput(ride),
    );
    // Even an empty edit would part the trip from its schedule.
    if (Object.keys(patch).length === 0) return leave();
    edit.run(
      { ...patch, id: trip.id },
      {
        onRefused: form.showRefusal,
        onDone: () => {
          showToast(t('offer.saved'));
          leave();
        },
      },
    );
  }

  return (
    <Screen
      title={t('offer.editTitle')}
      footer={
        <Button
          kind="submit"
          label={t('offer.save')}
          onPress={form.submit(save)}
          busy={edit.isPending}
          writes
        />
      }
    >
      {trip.scheduleId && (
        <Banner
          icon="repeat"
          text={t('offer.onlyThisDay', { date: format.date(trip.localDate) })}
        />
      )}
      {trip.seatsTaken > 0 && (
        <Banner icon="people-outline" colour="pin" text={t('offer.booked')} />
      )}
      <WhenFields
        form={form}
        dateLabel={trip.scheduleId ? undefined : t('offer.date')}
      />
      <RouteFields form={form} />
      <SeatFields form={form} />
      <ExtraFields form={form} />
    </Screen>
  );
}

export function EditTripScreen({
  route,
}: ScreenProps<'EditTrip'>): ReactElement {
  const { t } = useTranslation();
  const trip = useTrip(route.params.tripId);
  return trip.data ? (
    <TripForm trip={trip.data} />
  ) : (
    <Screen title={t('offer.editTitle')}>
      <PendingState query={trip} />
    </Screen>
  );
}
