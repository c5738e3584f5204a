import type { ScheduleRegulars } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useRegulars } from '../../hooks/use-standing-seats';
import { HAS_SERVER } from '../../services/backend';
import { WEEK } from '../../utils/format';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { PendingState } from '../ui/states';
import { RegularCard } from './regular-card';

function Week({
  regulars: { seats, weekdays },
}: {
  regulars: ScheduleRegulars;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const days = WEEK.flatMap((day) =>
    weekdays.filter(({ weekday }) => weekday === day),
  );
  return (
    <Card>
      {days.map(({ weekday, seatsTaken, regulars }) => {
        const names = regulars.map(({ passenger, seats: held }) => {
          const name = format.name(passenger);
          return held > 1
            ? t('standingSeats.withSeats', { name, seats: held })
            : name;
        });
        return (
          <Row key={weekday} testID="regulars-day" style={styles.day}>
            <AppText
              bold
              variant="meta"
              colour="heading"
              style={styles.weekday}
            >
              {format.weekday(weekday)}
            </AppText>
            <AppText
              grow
              variant="meta"
              colour={names.length ? 'text' : 'textMuted'}
            >
              {names.length
                ? t('common.list', { items: names })
                : t('standingSeats.nobody')}
            </AppText>
            <AppText variant="meta" bold={seatsTaken === seats}>
              {t('standingSeats.taken', { taken: seatsTaken, seats })}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

function RegularsOf({ scheduleId }: { scheduleId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRegulars(scheduleId);
  const { data } = query;
  return (
    <Column gap="m">
      <AppText role="heading" variant="title">
        {t('standingSeats.regulars')}
      </AppText>
      {!data ? (
        <PendingState query={query} />
      ) : data.items.some(({ status }) => status === 'accepted') ? (
        <Week regulars={data} />
      ) : (
        <AppText variant="meta">{t('standingSeats.noRegulars')}</AppText>
      )}
      {data?.items.map((seat) => (
        <RegularCard key={seat.id} seat={seat} />
      ))}
    </Column>
  );
}

/** Who rides a schedule on each weekday, then each of them with their terms. */
export function Regulars(props: { scheduleId: string }): ReactElement | null {
  return HAS_SERVER ? <RegularsOf {...props} /> : null;
}

const styles = StyleSheet.create({
  day: { alignItems: 'flex-start' },
  weekday: { minWidth: 55, flexShrink: 0 },
});
