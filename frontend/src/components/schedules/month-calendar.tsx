import type {
  CalendarDay,
  DateRange,
  LocalDate,
  Schedule,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf, useCalendarPage } from '../../hooks/use-calendar-page';
import { useNow } from '../../hooks/use-now';
import { useLanguage } from '../../stores/settings.store';
import { addMonths } from '../../utils/commutes';
import { formatDate } from '../../utils/format';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { MainColumn, Row } from '../ui/layout';
import { PendingState } from '../ui/states';
import { DayGrid } from './day-grid';
import { stateMark } from './day-looks';
import { DaySheet } from './day-sheet';

interface Props {
  schedule: Schedule;
  /** The dates that are about to be skipped. */
  skipping?: DateRange;
  onSkip: (range: DateRange) => void;
}

/** A schedule's month. Tap a day to act on it, or two to take the days between them off. */
export function MonthCalendar({
  schedule,
  skipping,
  onSkip,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useNow().localDate;
  const [month, setMonth] = useState(
    monthOf(schedule.startDate > today ? schedule.startDate : today),
  );
  const [openDate, setOpenDate] = useState<LocalDate>();
  const [leave, setLeave] = useState<{ first?: LocalDate }>();
  const { query, days } = useCalendarPage(schedule, month, today);
  const firstDate = days?.[0]?.localDate ?? `${month}-01`;
  const lastDate = days?.at(-1)?.localDate ?? firstDate;
  const shortMonth = language === 'ar' ? 'LLLL' : 'LLL';
  const title =
    monthOf(firstDate) === monthOf(lastDate)
      ? formatDate(firstDate, 'LLLL yyyy', language)
      : t('schedules.range', {
          from: formatDate(firstDate, shortMonth, language),
          to: formatDate(lastDate, `${shortMonth} yyyy`, language),
        });
  const openDay = days?.find(({ localDate }) => localDate === openDate);

  function pickForLeave(date: LocalDate): void {
    const first = leave?.first;
    if (!first) return setLeave({ first: date });
    setLeave(undefined);
    onSkip(
      first < date ? { from: first, to: date } : { from: date, to: first },
    );
  }

  function actionFor(day: CalendarDay): (() => void) | undefined {
    const date = day.localDate;
    if (leave) return date < today ? undefined : () => pickForLeave(date);
    return stateMark(day) && (() => setOpenDate(date));
  }

  return (
    <Card testID="calendar">
      <Row gap="none">
        <AppText grow role="heading" variant="title" aria-live="polite">
          {title}
        </AppText>
        <IconButton
          icon="chevron-back"
          name={t('schedules.previousMonth')}
          disabled={month <= monthOf(today)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          name={t('schedules.nextMonth')}
          disabled={month >= monthOf(schedule.endDate)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      {days ? (
        <DayGrid
          days={days}
          today={today}
          picked={
            leave?.first ? { from: leave.first, to: leave.first } : skipping
          }
          actionFor={actionFor}
        />
      ) : (
        <PendingState query={query} />
      )}
      {leave ? (
        <Row wrap>
          <MainColumn>
            <AppText bold colour="heading" role="alert">
              {t(
                leave.first
                  ? 'schedules.pickLastDay'
                  : 'schedules.pickFirstDay',
              )}
            </AppText>
          </MainColumn>
          <Button
            kind="link"
            label={t('common.notNow')}
            onPress={() => setLeave(undefined)}
          />
        </Row>
      ) : (
        <Button
          kind="outline"
          icon="airplane-outline"
          label={t('schedules.takeLeave')}
          onPress={() => setLeave({})}
          writes
        />
      )}
      {openDay && (
        <DaySheet
          schedule={schedule}
          day={openDay}
          onClose={() => setOpenDate(undefined)}
          onSkip={onSkip}
        />
      )}
    </Card>
  );
}
