import type { DateRange, Schedule } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RamadanPrompt } from '../../components/schedules/commute-prompts';
import { HolidaysCard } from '../../components/schedules/holidays-card';
import { KeptBanner } from '../../components/schedules/kept-banner';
import { MissingSchedule } from '../../components/schedules/missing-schedule';
import { MonthCalendar } from '../../components/schedules/month-calendar';
import { ScheduleActions } from '../../components/schedules/schedule-actions';
import { ScheduleSummary } from '../../components/schedules/schedule-summary';
import { StateBanner } from '../../components/schedules/state-banner';
import { StopSheet } from '../../components/schedules/stop-sheet';
import { Regulars } from '../../components/standing-seats/regulars';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { TextTabs } from '../../components/ui/text-tabs';
import { useSchedules } from '../../hooks/use-schedules';
import type { Stop } from '../../hooks/use-stop-schedule';
import { HAS_SERVER } from '../../services/backend';
import { SPACE } from '../../styles/tokens';
import { legsOf, otherLeg } from '../../utils/commutes';
import type { ScreenProps } from '../../utils/routes';

function Leg({
  schedule,
  other,
}: {
  schedule: Schedule;
  other?: Schedule;
}): ReactElement {
  const navigation = useNavigation();
  const [stop, setStop] = useState<Stop>();
  const skip = (range: DateRange): void => setStop({ kind: 'skip', range });
  return (
    <>
      <StateBanner schedule={schedule} />
      <KeptBanner scheduleId={schedule.id} />
      <RamadanPrompt legs={legsOf(schedule, other)} />
      <ScheduleSummary schedule={schedule} />
      {HAS_SERVER && schedule.state !== 'ended' && (
        <>
          <MonthCalendar
            schedule={schedule}
            skipping={stop?.range}
            onSkip={skip}
          />
          <Regulars scheduleId={schedule.id} />
          <HolidaysCard schedule={schedule} onBooked={skip} />
        </>
      )}
      <ScheduleActions schedule={schedule} other={other} onStop={setStop} />
      {stop && (
        <StopSheet
          schedule={schedule}
          stop={stop}
          onClose={() => setStop(undefined)}
          onDone={stop.kind === 'delete' ? navigation.goBack : undefined}
        />
      )}
    </>
  );
}

export function ScheduleDetailScreen({
  route,
}: ScreenProps<'ScheduleDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useSchedules();
  const { scheduleId } = route.params;
  const schedule = list.data?.find(({ id }) => id === scheduleId);
  const other = schedule && otherLeg(schedule, list.data ?? []);

  return (
    <Screen
      title={t('schedules.title')}
      actions={
        schedule && (
          <IconButton
            icon="create-outline"
            colour="primary"
            name={t('schedules.edit')}
            onPress={() => navigation.navigate('EditSchedule', { scheduleId })}
            writes
          />
        )
      }
    >
      {schedule && other && (
        // The tabs bring the screen's padding with them.
        <View style={{ marginHorizontal: -SPACE.l }}>
          <TextTabs
            tabs={legsOf(schedule, other).map((leg) => ({
              value: leg.id,
              label: t(
                leg.isReturn ? 'schedules.return' : 'schedules.outbound',
              ),
            }))}
            value={scheduleId}
            onChange={(id) => navigation.setParams({ scheduleId: id })}
          />
        </View>
      )}
      {schedule ? (
        <Leg schedule={schedule} other={other} />
      ) : (
        <MissingSchedule list={list} />
      )}
    </Screen>
  );
}
