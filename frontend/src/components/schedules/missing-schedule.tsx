import type { Schedule } from '@carpool/common';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneState } from '../ui/gone-state';
import { PendingState } from '../ui/states';

/** For a schedule that is not in the list: the list is still coming, or the schedule is gone. */
export function MissingSchedule({
  list,
}: {
  list: UseQueryResult<Schedule[]>;
}): ReactElement {
  const { t } = useTranslation();
  return list.isSuccess && list.fetchStatus === 'idle' ? (
    <GoneState icon="repeat" title={t('schedules.gone')} />
  ) : (
    <PendingState query={list} />
  );
}
