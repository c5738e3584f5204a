import type { IncomingRequest, StandingSeat } from '@carpool/common';
import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decisions } from '../../hooks/use-decisions';
import type { Selection } from '../../hooks/use-selection';
import {
  type Grouping,
  type RequestRow,
  toRequestRows,
} from '../../utils/request-rows';
import { RegularCard } from '../standing-seats/regular-card';
import { AppText } from '../ui/app-text';
import { QueryList } from '../ui/query-list';
import { GroupHeading } from './group-heading';
import { RequestCard } from './request-card';

interface Props extends Pick<
  ComponentProps<typeof QueryList>,
  'query' | 'empty' | 'header'
> {
  requests: IncomingRequest[] | undefined;
  /** They come first, as each stands for many trips. */
  standingSeats: StandingSeat[] | undefined;
  grouping: Grouping;
  decisions: Decisions;
  selection?: Selection<IncomingRequest>;
}

type Row =
  | RequestRow
  | { kind: 'weekly'; id: string }
  | { kind: 'seat'; id: string; seat: StandingSeat };

function toSeatRows(seats: StandingSeat[] = []): Row[] {
  const rows = seats.map((seat): Row => ({ kind: 'seat', id: seat.id, seat }));
  return rows.length ? [{ kind: 'weekly', id: 'weekly' }, ...rows] : [];
}

export function RequestList({
  requests,
  standingSeats,
  grouping,
  decisions,
  selection,
  ...list
}: Props): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(
    () =>
      requests && [
        ...toSeatRows(standingSeats),
        ...toRequestRows(requests, grouping),
      ],
    [requests, standingSeats, grouping],
  );

  function renderRow(row: Row): ReactElement {
    const shared = { grouping, selection };
    switch (row.kind) {
      case 'weekly':
        return (
          <AppText variant="title">{t('standingSeats.everyWeek')}</AppText>
        );
      case 'seat':
        return <RegularCard key={row.id} seat={row.seat} />;
      case 'heading':
        return (
          <GroupHeading {...shared} first={row.first} requests={row.requests} />
        );
      case 'request':
        return (
          <RequestCard
            {...shared}
            request={row.request}
            decisions={decisions}
          />
        );
    }
  }

  return (
    <QueryList
      {...list}
      items={rows}
      kindOf={({ kind }) => kind}
      renderItem={renderRow}
    />
  );
}
