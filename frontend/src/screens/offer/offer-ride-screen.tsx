import {
  type Clash,
  firstClash,
  type Schedule,
  type Trip,
} from '@carpool/common';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/switch-field';
import { ClashSheet } from '../../components/offer/clash-sheet';
import { ExtraFields } from '../../components/offer/extra-fields';
import { RouteFields } from '../../components/offer/route-fields';
import { SeatFields } from '../../components/offer/seat-fields';
import { WhenFields } from '../../components/offer/when-fields';
import { PublishPreview } from '../../components/schedules/publish-preview';
import { RepeatFields } from '../../components/schedules/repeat-fields';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useOwnRides } from '../../hooks/use-own-rides';
import { useRideForm } from '../../hooks/use-ride-form';
import { usePublishSchedule } from '../../hooks/use-schedules';
import { usePublishTrip } from '../../hooks/use-trips';
import { useUsualOffer } from '../../hooks/use-usual-offer';
import { showToast } from '../../services/toasts';
import { cairoNow } from '../../stores/clock.store';
import { useLanguage } from '../../stores/settings.store';
import {
  copyOfCommute,
  newRide,
  type Ride,
  toDepartures,
  toScheduleInput,
  toTripInput,
} from '../../utils/ride-values';
import type { ScreenProps } from '../../utils/routes';

export function OfferRideScreen({
  route,
}: ScreenProps<'OfferRide'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { copyOf, ...seed } = route.params ?? {};
  const [repeats, setRepeats] = useState(Boolean(copyOf ?? seed.weekdays));
  const [values] = useState(() =>
    copyOf
      ? copyOfCommute(copyOf, cairoNow(), language)
      : newRide(cairoNow(), seed),
  );
  const form = useRideForm(values, repeats);
  const own = useOwnRides();
  useUsualOffer(form, own);
  const [held, setHeld] = useState<{
    ride: Ride;
    clash: Clash<Trip | Schedule>;
  }>();
  const trip = usePublishTrip();
  const schedule = usePublishSchedule();

  const publishTrip = (ride: Ride): void =>
    trip.run(toTripInput(ride), {
      onRefused: form.showRefusal,
      onDone: () => {
        form.markSaved();
        showToast(t('offer.published'));
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'MyTrips' }));
      },
    });
  const publishSchedule = (ride: Ride): void =>
    schedule.run(toScheduleInput(ride), {
      onRefused: form.showRefusal,
      onDone: ({ id }) => {
        form.markSaved();
        showToast(t('schedules.published'));
        navigation.dispatch(
          StackActions.replace('ScheduleDetail', { scheduleId: id }),
        );
      },
    });
  const publish = repeats ? publishSchedule : publishTrip;

  function submit(ride: Ride): void {
    const wanted = repeats
      ? toDepartures(ride)
      : [{ localDate: ride.date, localTime: ride.time }];
    const clash = firstClash(wanted, own.trips, own.schedules);
    if (clash) setHeld({ ride, clash });
    else publish(ride);
  }

  return (
    <Screen
      title={t('trips.offerRide')}
      footer={
        <Button
          kind="submit"
          label={t(repeats ? 'schedules.publish' : 'offer.publish')}
          onPress={form.submit(submit)}
          busy={trip.isPending || schedule.isPending}
          writes
        />
      }
    >
      <RouteFields form={form} />
      <WhenFields
        form={form}
        dateLabel={t(repeats ? 'schedules.startDate' : 'offer.date')}
      />
      <SwitchField
        label={t('offer.repeat')}
        hint={t('offer.repeatHint')}
        value={repeats}
        onChange={setRepeats}
      />
      {repeats && <RepeatFields form={form} offersReturn />}
      <SeatFields form={form} />
      <ExtraFields form={form} />
      {repeats && <PublishPreview form={form} />}
      {held && (
        <ClashSheet
          clash={held.clash}
          onPublish={() => publish(held.ride)}
          onClose={() => setHeld(undefined)}
        />
      )}
    </Screen>
  );
}
