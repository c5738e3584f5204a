import type { ListedPerson, NamedPerson, ReportInput } from '@carpool/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { about } from '../services/i18n';
import {
  fetchPeople,
  type PeopleList,
  sendReport,
  setListed,
} from '../services/people-service';
import { KEPT_OFFLINE, RIDE_GROUPS } from '../services/query-cache';
import { showToast } from '../services/toasts';
import { useFormat } from './use-format';
import { useWrite, type Write } from './use-write';

export function usePeople(list: PeopleList): UseQueryResult<ListedPerson[]> {
  return useQuery({
    queryKey: ['trust', list],
    queryFn: () => fetchPeople(list),
    meta: KEPT_OFFLINE,
  });
}

type ChangeList = (
  list: PeopleList,
  person: NamedPerson,
  isListed: boolean,
) => void;

/** Trusts or blocks someone, or stops. The toast that says so offers Undo. */
export function useChangeList(): ChangeList {
  const { t } = useTranslation();
  const format = useFormat();
  const { run } = useWrite(setListed, ['trust', ...RIDE_GROUPS]);

  return function change(list, person, isListed) {
    const onDone = (): void =>
      showToast(
        t(`trust.${list}.${isListed ? 'added' : 'removed'}`, {
          name: format.name(person),
          ...about(person),
        }),
        {
          action: {
            label: t('common.undo'),
            onPress: () => change(list, person, !isListed),
          },
        },
      );
    run({ list, userId: person.id, isListed }, { onDone });
  };
}

export function useReport(): Write<ReportInput & { alsoBlock: boolean }, void> {
  return useWrite(
    async ({ alsoBlock, ...report }, key) => {
      await sendReport(report, key);
      if (alsoBlock) {
        await setListed({
          list: 'blocks',
          userId: report.userId,
          isListed: true,
        });
      }
    },
    ['trust', ...RIDE_GROUPS],
  );
}
