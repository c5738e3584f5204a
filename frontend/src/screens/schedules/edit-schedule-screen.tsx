import type { Schedule, SchedulePatch } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExtraFields } from '../../components/offer/extra-fields';
import { RouteFields } from '../../components/offer/route-fields';
import { SeatFields } from '../../components/offer/seat-fields';
import { WhenFields } from '../../components/offer/when-fields';
import { MissingSchedule } from '../../components/schedules/missing-schedule';
import { OtherTimesFields } from '../../components/schedules/other-times-fields';
import { RepeatFields } from '../../components/schedules/repeat-fields';
import { ReviewSheet } from '../../components/schedules/review-sheet';
import { RouteLine } from '../../components/trips/route-line';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useRideForm } from '../../hooks/use-ride-form';
import { useChangeSchedule, useSchedules } from '../../hooks/use-schedules';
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

/** The form, then what it would do. */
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

  const change = useChangeSchedule();
  const onRefused = timesOnly ? () => false : form.showRefusal;

  function leave(): void {
    setPatch(undefined);
    form.markSaved();
    navigation.goBack();
  }

  function submit(ride: Ride): void {
    const changes = changedFields(opened.settings, toScheduleSettings(ride));
    if (Object.keys(changes).length === 0) return leave();
    if (HAS_SERVER) return setPatch(changes);
    // The stand-in has no previews.
    change.run(
      { ...changes, id: schedule.id },
      {
        onRefused,
        onDone: () => {
          showToast(t('schedules.saved'));
          leave();
        },
      },
    );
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
          label={t(HAS_SERVER ? 'schedules.review' : 'offer.save')}
          onPress={form.submit(submit)}
          busy={change.isPending}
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
          onRefused={onRefused}
          onSaved={leave}
        />
      )}
    </Screen>
  );
}

export function EditScheduleScreen({
  route,
}: ScreenProps<'EditSchedule'>): ReactElement {
  const { t } = useTranslation();
  const { scheduleId, ...options } = route.params;
  const list = useSchedules();
  const schedule = list.data?.find(({ id }) => id === scheduleId);
  return schedule ? (
    <ScheduleForm schedule={schedule} {...options} />
  ) : (
    <Screen title={t('schedules.edit')}>
      <MissingSchedule list={list} />
    </Screen>
  );
}
