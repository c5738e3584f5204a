import type { Schedule } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { RouteLine } from '../trips/route-line';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Row } from '../ui/layout';

export function ScheduleSummary({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const { departTime, others } = words.timesNow(schedule);
  return (
    <Card testID="schedule-summary">
      <AppText variant="title">
        {words.pattern({ ...schedule, departTime })}
      </AppText>
      <RouteLine route={schedule} />
      <Row wrap gap="m" style={{ rowGap: 5 }}>
        {others.map((line) => (
          <Fact key={line} icon="time-outline" text={line} />
        ))}
        <Fact icon="calendar-outline" text={words.span(schedule)} />
        <Fact
          icon="people-outline"
          text={t('common.seats', { count: schedule.seats })}
        />
        <Fact
          icon="cash-outline"
          text={t('schedules.fuel', { cost: format.money(schedule.fuelCost) })}
        />
        {schedule.womenOnly && (
          <Fact icon="female" text={t('trips.womenOnly')} />
        )}
        {schedule.circleIds.length > 0 && (
          <Fact icon="lock-closed-outline" text={t('trips.circlesOnly')} />
        )}
      </Row>
    </Card>
  );
}
