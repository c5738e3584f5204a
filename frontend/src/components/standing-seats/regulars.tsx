import type {
  ScheduleRegulars,
  StandingSeat,
  StandingSeatStatus,
} from '@carpool/common';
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
import { RegularRow } from './regular-row';

type Day = ScheduleRegulars['weekdays'][number];

/** Weekdays with the very same regulars share a line. */
function groupDays(days: Day[]): (Day & { weekdays: number[] })[] {
  const groups = new Map<string, Day & { weekdays: number[] }>();
  for (const day of WEEK.flatMap((each) =>
    days.filter(({ weekday }) => weekday === each),
  )) {
    const key = day.regulars.map(({ standingSeatId }) => standingSeatId).join();
    groups.set(key, {
      ...day,
      weekdays: [...(groups.get(key)?.weekdays ?? []), day.weekday],
    });
  }
  return [...groups.values()];
}

function Week({
  regulars: { seats, weekdays: days },
}: {
  regulars: ScheduleRegulars;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column>
      {groupDays(days).map(({ weekday, weekdays, seatsTaken, regulars }) => {
        const names = regulars.map(({ passenger, seats: held }) => {
          const name = format.name(passenger);
          return held > 1
            ? t('standingSeats.withSeats', { name, seats: held })
            : name;
        });
        return (
          <Column key={weekday} gap="none" testID="regulars-day">
            <Row style={styles.day}>
              <AppText grow bold variant="meta" colour="heading">
                {format.weekdays(weekdays)}
              </AppText>
              <AppText variant="meta" bold={seatsTaken === seats}>
                {t('standingSeats.taken', { taken: seatsTaken, seats })}
              </AppText>
            </Row>
            <AppText
              variant="meta"
              colour={names.length ? 'text' : 'textMuted'}
            >
              {names.length
                ? t('common.list', { items: names })
                : t('standingSeats.nobody')}
            </AppText>
          </Column>
        );
      })}
    </Column>
  );
}

function RegularsOf({ scheduleId }: { scheduleId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRegulars(scheduleId);
  const { data } = query;
  const seatsThatAre = (status: StandingSeatStatus): StandingSeat[] =>
    data?.items.filter((seat) => seat.status === status) ?? [];
  const regulars = seatsThatAre('accepted');
  return (
    <>
      <Card testID="regulars">
        <AppText role="heading" variant="title">
          {t('standingSeats.regulars')}
        </AppText>
        {!data ? (
          <PendingState query={query} />
        ) : regulars.length > 0 ? (
          <Week regulars={data} />
        ) : (
          <AppText variant="meta">{t('standingSeats.noRegulars')}</AppText>
        )}
        {regulars.map((seat) => (
          <RegularRow key={seat.id} seat={seat} />
        ))}
      </Card>
      {seatsThatAre('pending').map((seat) => (
        <RegularCard key={seat.id} seat={seat} />
      ))}
    </>
  );
}

/** Who rides a schedule on each weekday, then each of them, then those who are asking to. */
export function Regulars(props: { scheduleId: string }): ReactElement | null {
  return HAS_SERVER ? <RegularsOf {...props} /> : null;
}

const styles = StyleSheet.create({
  day: { alignItems: 'flex-start' },
});
