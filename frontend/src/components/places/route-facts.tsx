import type { SavedRoute } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { Fact } from '../ui/fact';

/** When a route is usually taken. For a wrapping row. */
export function RouteFacts({ route }: { route: SavedRoute }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { usualTime, weekdays } = route;
  return (
    <>
      <Fact
        icon="time-outline"
        text={usualTime ? format.time(usualTime) : t('places.route.anyTime')}
      />
      {weekdays.length > 0 && (
        <Fact icon="calendar-outline" text={format.weekdays(weekdays)} />
      )}
    </>
  );
}
