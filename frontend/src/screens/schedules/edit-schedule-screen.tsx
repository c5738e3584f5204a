import {
  awaitsDecision,
  type KeptTrip,
  type Schedule,
  type SchedulePatch,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExtraFields } from '../../components/offer/extra-fields';
import { RouteFields } from '../../components/offer/route-fields';
import { SeatFields } from '../../components/offer/seat-fields';
import { WhenFields } from '../../components/offer/when-fields';
import { KeptSheet } from '../../components/schedules/kept-sheet';
import { MissingSchedule } from '../../components/schedules/missing-schedule';
import { OtherTimesFields } from '../../components/schedules/other-times-fields';
import { RepeatFields } from '../../components/schedules/repeat-fields';
import { ReviewSheet } from '../../components/schedules/review-sheet';
import { RouteLine } from '../../components/trips/route-line';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useRideForm } from '../../hooks/use-ride-form';
import { useSchedules } from '../../hooks/use-schedules';
import { HAS_SERVER } from '../../services/backend';
import { showToast } from '../../services/toasts';
import { cairoNow } from '../../stores/clock.store';
import { useLanguage } from '../../stores/settings.store';
import {
  changedFields,
  type Ride,
  rideOfSchedule,
  savedRide,
  toScheduleSettings,
} from '../../utils/ride-values';
import type { ScreenProps } from '../../utils/routes';

interface Props {
  schedule: Schedule;
  timesOnly?: boolean;
}

/** Three steps: the form, what it would do, and then the booked trips that it left alone. */
function ScheduleForm({ schedule, timesOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const [opened] = useState(() => {
    const values = rideOfSchedule(schedule, cairoNow(), language);
    return {
      values,
      settings: toScheduleSettings(savedRide(values, schedule)),
    };
  });
  const form = useRideForm(opened.values, true);
  const [patch, setPatch] = useState<SchedulePatch>();
  const [kept, setKept] = useState<KeptTrip[]>();

  function leave(): void {
    setKept(undefined);
    form.markSaved();
    navigation.goBack();
  }

  function review(ride: Ride): void {
    const changes = changedFields(opened.settings, toScheduleSettings(ride));
    if (Object.keys(changes).length) setPatch(changes);
    else leave();
  }

  function afterSaving(left: KeptTrip[]): void {
    setPatch(undefined);
    if (HAS_SERVER && left.some(awaitsDecision)) return setKept(left);
    showToast(t('schedules.saved'));
    leave();
  }

  return (
    <Screen
      title={t(
        timesOnly
          ? 'schedules.otherTimes'
          : schedule.isReturn
            ? 'schedules.editReturn'
            : 'schedules.edit',
      )}
      footer={
        <Button
          kind="submit"
          label={t('schedules.review')}
          onPress={form.submit(review)}
          writes
        />
      }
    >
      {timesOnly ? (
        <>
          <RouteLine route={schedule} />
          <WhenFields form={form} />
          <OtherTimesFields form={form} />
        </>
      ) : (
        <>
          <WhenFields form={form} dateLabel={t('schedules.startDate')} />
          <RepeatFields form={form} />
          <RouteFields form={form} />
          <SeatFields form={form} />
          <ExtraFields form={form} />
        </>
      )}
      {patch && (
        <ReviewSheet
          schedule={schedule}
          patch={patch}
          onClose={() => setPatch(undefined)}
          onRefused={timesOnly ? () => false : form.showRefusal}
          onSaved={afterSaving}
        />
      )}
      {kept && (
        <KeptSheet scheduleId={schedule.id} trips={kept} onClose={leave} />
      )}
    </Screen>
  );
}

export function EditScheduleScreen({
  route,
}: ScreenProps<'EditSchedule'>): ReactElement {
  const { t } = useTranslation();
  const { scheduleId, timesOnly } = route.params;
  const list = useSchedules();
  const schedule = list.data?.find(({ id }) => id === scheduleId);
  return schedule ? (
    <ScheduleForm schedule={schedule} timesOnly={timesOnly} />
  ) : (
    <Screen title={t('schedules.edit')}>
      <MissingSchedule list={list} />
    </Screen>
  );
}
