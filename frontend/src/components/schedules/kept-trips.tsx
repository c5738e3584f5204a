import type { KeptTrip } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import type { KeptChoice } from '../../hooks/use-kept-choice';
import { describeProblem } from '../../services/i18n';
import { SPACE } from '../../styles/tokens';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { Icon } from '../ui/icon';
import { Column } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import {
  AffectedLine,
  AffectedTrips,
  LISTED_ONE_BY_ONE,
} from './affected-trips';

function Outcome({ trip }: { trip: KeptTrip }): ReactElement | null {
  const { t } = useTranslation();
  const { align, refusal } = trip;
  if (align === 'none') {
    return refusal ? (
      <Fact icon="lock-closed-outline" text={describeProblem(refusal)} />
    ) : null;
  }
  if (align === 'cancel') {
    return (
      <Fact
        icon="close-circle-outline"
        colour="danger"
        text={t('schedules.kept.cancel')}
      />
    );
  }
  return <Changes trips={[trip]} />;
}

/** What following the schedule would do to these trips. */
function Changes({ trips }: { trips: KeptTrip[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const times = new Set(
    trips.flatMap(({ toLocalTime, moves }) =>
      toLocalTime && moves?.includes('time') ? [toLocalTime] : [],
    ),
  );
  const others = [...new Set(trips.flatMap(({ moves }) => moves ?? []))].filter(
    (name) => name !== 'time' && name !== 'date',
  );
  return (
    <>
      {times.size > 0 && (
        <Fact
          icon="time-outline"
          colour="primary"
          text={t('schedules.kept.move', { time: [...times].map(format.time) })}
        />
      )}
      {others.length > 0 && (
        <Fact
          icon="create-outline"
          colour="primary"
          text={t('schedules.kept.update', {
            what: others.map((name) => t(`schedules.differences.${name}`)),
          })}
        />
      )}
    </>
  );
}

/** What can't be taken back comes first, where it needs no scrolling. */
const TOTALS = [
  {
    align: 'cancel',
    icon: 'close-circle-outline',
    colour: 'danger',
    words: 'cancelled',
  },
  {
    align: 'move',
    icon: 'create-outline',
    colour: 'primary',
    words: 'updated',
  },
] as const;

function Totals({ trips }: { trips: KeptTrip[] }): ReactElement[] {
  const { t } = useTranslation();
  return TOTALS.flatMap(({ align, words, ...look }) => {
    const those = trips.filter((trip) => trip.align === align);
    if (those.length === 0) return [];
    return (
      <Banner
        key={align}
        {...look}
        text={t(`schedules.effect.${words}`, { count: those.length })}
      >
        {align === 'move' && <Changes trips={those} />}
        <AffectedTrips trips={those} />
      </Banner>
    );
  });
}

/** The trips that differ from their schedule, to tick those that are to follow it. A long list starts as totals. */
export function KeptTrips({
  choice: { trips, tripIds, setTicked },
}: {
  choice: KeptChoice;
}): ReactElement {
  const { t } = useTranslation();
  const [showsEach, setShowsEach] = useState(false);
  const isOneByOne = showsEach || trips.length <= LISTED_ONE_BY_ONE;
  return (
    <>
      {!isOneByOne && (
        <>
          <Totals
            trips={trips.filter(({ tripId }) => tripIds.includes(tripId))}
          />
          {trips.length > tripIds.length && (
            <Fact
              icon="lock-closed-outline"
              text={t('schedules.effect.kept', {
                count: trips.length - tripIds.length,
              })}
            />
          )}
          <Button
            kind="link"
            label={t('schedules.kept.chooseEach')}
            onPress={() => setShowsEach(true)}
          />
        </>
      )}
      {isOneByOne &&
        trips.map((trip) => {
          const { tripId } = trip;
          const isTicked = tripIds.includes(tripId);
          const isFixed = trip.align === 'none';
          return (
            <Tappable
              key={tripId}
              role="checkbox"
              aria-checked={isTicked}
              disabled={isFixed}
              onPress={() => setTicked(tripId, !isTicked)}
              style={styles.row}
            >
              <Icon
                name={isTicked ? 'checkbox' : 'square-outline'}
                size={24}
                colour={isFixed ? 'divider' : 'primary'}
              />
              <Column grow>
                <AffectedLine trips={[trip]} riders={trip.riders}>
                  <Outcome trip={trip} />
                </AffectedLine>
              </Column>
            </Tappable>
          );
        })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
});
