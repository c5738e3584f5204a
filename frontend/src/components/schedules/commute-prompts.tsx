import {
  type DateRange,
  type Holiday,
  holidayToAskAbout,
  isTimeToSetRamadanHours,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useRamadan } from '../../hooks/use-ramadan';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { useHolidays, useSchedules } from '../../hooks/use-schedules';
import { markAnswered, useAnswered } from '../../stores/answered.store';
import { useLanguage } from '../../stores/settings.store';
import { type Commute, toCommutes } from '../../utils/commutes';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import type { IconName } from '../ui/icon';
import { RamadanSheet } from './ramadan-sheet';
import { StopSheet } from './stop-sheet';

interface Props {
  legs: Commute['legs'];
  /** Where there are several, which commute it is about. */
  namesCommute?: boolean;
}

interface PromptProps extends Props {
  holiday: Holiday;
  icon: IconName;
  question: string;
  yes: string;
  no: string;
  onYes: () => void;
}

function Prompt({
  legs: [leg],
  namesCommute,
  holiday,
  icon,
  question,
  yes,
  no,
  onYes,
}: PromptProps): ReactElement | null {
  const format = useFormat();
  const words = useScheduleWords();
  const key = `${leg.id} ${holiday.id} ${holiday.from}`;
  if (useAnswered(({ keys }) => keys.includes(key))) return null;
  return (
    <Banner icon={icon} text={question}>
      {namesCommute && (
        <AppText variant="meta">{`${words.pattern(leg)}\n${format.route(leg)}`}</AppText>
      )}
      <Button kind="outline" label={yes} onPress={onYes} writes />
      <Button kind="link" label={no} onPress={() => markAnswered(key)} />
    </Banner>
  );
}

/** In the week before Ramadan, offers its hours for the legs that have none yet. */
export function RamadanPrompt(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow().localDate;
  const ramadan = useRamadan();
  const [setting, setSetting] = useState<Commute['legs']>();
  if (!ramadan) return null;
  const [first, ...rest] = props.legs.filter((leg) =>
    isTimeToSetRamadanHours(leg, ramadan, today),
  );
  return (
    <>
      {first && (
        <Prompt
          {...props}
          holiday={ramadan}
          icon="moon-outline"
          question={t('schedules.ramadanSoon', {
            date: format.date(ramadan.from),
          })}
          yes={t('schedules.setRamadan')}
          no={t('schedules.sameTimes')}
          onYes={() => setSetting([first, ...rest])}
        />
      )}
      {setting && (
        <RamadanSheet
          legs={setting}
          ramadan={ramadan}
          onClose={() => setSetting(undefined)}
        />
      )}
    </>
  );
}

function HolidayPrompt(props: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const language = useLanguage();
  const [range, setRange] = useState<DateRange>();
  const [schedule] = props.legs;
  const offer = holidayToAskAbout(schedule, useHolidays(), useNow().localDate);
  return (
    <>
      {offer && (
        <Prompt
          {...props}
          holiday={offer.holiday}
          icon="flag-outline"
          question={t('schedules.holidaySoon', {
            name: offer.holiday.name[language],
            dates: words.holidayDates(offer),
          })}
          yes={t('schedules.skipHoliday')}
          no={t('schedules.stillDriving')}
          onYes={() => setRange(offer.range)}
        />
      )}
      {range && (
        <StopSheet
          schedule={schedule}
          stop={{ kind: 'skip', range }}
          onClose={() => setRange(undefined)}
        />
      )}
    </>
  );
}

/** For a driver's Home: asks about Ramadan and holidays in the week before, as a running schedule is seldom opened. */
export function CommutePrompts(): ReactElement[] {
  const commutes = toCommutes(useSchedules().data ?? []);
  const namesCommute =
    commutes.filter(({ legs }) => legs[0].state === 'running').length > 1;
  return commutes.flatMap(({ id, legs }) =>
    [RamadanPrompt, HolidayPrompt].map((Kind, index) => (
      <Kind key={`${id} ${index}`} legs={legs} namesCommute={namesCommute} />
    )),
  );
}
