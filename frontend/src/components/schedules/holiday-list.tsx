import type { HolidayOffer } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { useLanguage } from '../../stores/settings.store';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { Column, MainColumn, Row } from '../ui/layout';

interface Props {
  offers: HolidayOffer[];
  onToggle: (offer: HolidayOffer) => void;
  disabled?: boolean;
}

const SHOWN_AT_FIRST = 2;

/** Coming public holidays that fall on a schedule's days, each one tap from being skipped. */
export function HolidayList({
  offers,
  onToggle,
  disabled,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const language = useLanguage();
  const [showsAll, setShowsAll] = useState(false);
  if (offers.length === 0) return null;
  const shown = showsAll ? offers : offers.slice(0, SHOWN_AT_FIRST);

  return (
    <Column>
      <AppText role="heading" variant="title">
        {t('schedules.holidays')}
      </AppText>
      {shown.map((offer) => {
        const { holiday, skipped } = offer;
        const what = holiday.name[language];
        return (
          <Row wrap key={holiday.id} testID="holiday">
            <MainColumn gap="none">
              <AppText>{what}</AppText>
              <AppText variant="meta">{words.holidayDates(offer)}</AppText>
              {skipped && (
                <Fact
                  icon="close"
                  colour="textSecondary"
                  text={t('schedules.marks.skipped')}
                />
              )}
            </MainColumn>
            <Button
              kind={skipped ? 'link' : 'outline'}
              label={t(skipped ? 'schedules.restore' : 'schedules.skip')}
              name={t(
                skipped ? 'schedules.restoreNamed' : 'schedules.skipNamed',
                { what },
              )}
              onPress={() => onToggle(offer)}
              disabled={disabled}
              writes
            />
          </Row>
        );
      })}
      {shown.length < offers.length && (
        <Button
          kind="link"
          label={t('schedules.allHolidays')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}
