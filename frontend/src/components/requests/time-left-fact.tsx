import { DAY, HOUR, MINUTE } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { Fact } from '../ui/fact';

const URGENT_WITHIN = HOUR;

/** How long a driver has to answer. */
export function TimeLeftFact({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const left = Date.parse(until) - useNow().now;
  const time =
    left < DAY
      ? format.duration(left / MINUTE)
      : t('requests.days', { count: Math.floor(left / DAY) });
  return (
    <Fact
      icon="hourglass-outline"
      colour={left < URGENT_WITHIN ? 'pin' : undefined}
      text={t('requests.timeLeft', { time })}
    />
  );
}
