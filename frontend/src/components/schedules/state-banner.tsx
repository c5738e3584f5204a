import { needsExtending, type Schedule } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useChangeSchedule, useSchedules } from '../../hooks/use-schedules';
import { showToast } from '../../services/toasts';
import { otherLeg } from '../../utils/commutes';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ExtendButton } from './extend-button';

function PausedBanner({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeSchedule();
  const isOtherPaused =
    otherLeg(schedule, useSchedules().data ?? [])?.state === 'paused';
  const resume = (bothLegs: boolean): void =>
    change.run(
      { id: schedule.id, active: true, bothLegs },
      { onDone: () => showToast(t('schedules.resumed')) },
    );
  return (
    <Banner
      icon="pause-circle-outline"
      colour="pin"
      text={t('schedules.isPaused')}
    >
      <Button
        kind="success"
        icon="play"
        label={t(isOtherPaused ? 'schedules.resumeBoth' : 'schedules.resume')}
        onPress={() => resume(isOtherPaused)}
        busy={change.isPending}
        writes
      />
      {isOtherPaused && (
        <Button
          kind="link"
          label={t('schedules.resumeThisLeg')}
          onPress={() => resume(false)}
          disabled={change.isPending}
          writes
        />
      )}
    </Banner>
  );
}

/** Says that a schedule is paused or running out, with the tap that puts it right. */
export function StateBanner({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (schedule.state === 'paused') return <PausedBanner schedule={schedule} />;
  if (!needsExtending(schedule)) return null;
  return (
    <Banner
      icon="hourglass-outline"
      colour="pin"
      text={t(schedule.endsSoon ? 'schedules.endsSoon' : 'schedules.hasEnded', {
        date: format.date(schedule.endDate),
      })}
    >
      <ExtendButton scheduleId={schedule.id} />
    </Banner>
  );
}
