import { REQUEST_TABS, type RequestTab } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButtons } from '../../components/requests/decision-buttons';
import { DecisionSheets } from '../../components/requests/decision-sheets';
import {
  GroupingChips,
  SelectAllButton,
} from '../../components/requests/inbox-tools';
import { NoRequests } from '../../components/requests/no-requests';
import { RequestList } from '../../components/requests/request-list';
import { Screen } from '../../components/ui/screen';
import { TextTabs } from '../../components/ui/text-tabs';
import { useDecisions } from '../../hooks/use-decisions';
import { usePendingCount } from '../../hooks/use-pending-count';
import { useRequestInbox } from '../../hooks/use-request-inbox';
import { useSelection } from '../../hooks/use-selection';
import { HAS_SERVER } from '../../services/backend';
import { type Grouping, inAskingOrder } from '../../utils/request-rows';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<RequestTab>('pending');
  const [grouping, setGrouping] = useState<Grouping>('trip');
  const count = usePendingCount();
  const { query, requests, standingSeats } = useRequestInbox(tab);
  const pending = (tab === 'pending' && requests) || [];
  const selection = useSelection(pending);
  const decisions = useDecisions(pending, selection.clear);
  const canSelect =
    HAS_SERVER && (pending.length > 1 || selection.chosen.length > 0);
  const chosen = inAskingOrder(selection.chosen);

  const labelOf = (value: RequestTab): string => {
    const name = t(`requests.tabs.${value}`);
    return value === 'pending' && count
      ? t('requests.tabWithCount', { tab: name, number: count })
      : name;
  };

  return (
    <Screen
      fill
      title={t('common.tabs.Requests')}
      actions={
        canSelect && (
          <SelectAllButton requests={pending} selection={selection} />
        )
      }
      footer={
        chosen[0] && (
          <DecisionButtons
            of={chosen.length}
            inFlight={decisions.inFlight(chosen[0])}
            onAccept={() => void decisions.accept(chosen)}
            onDecline={() => decisions.declining.open(chosen)}
          />
        )
      }
    >
      <TextTabs
        tabs={REQUEST_TABS.map((value) => ({ value, label: labelOf(value) }))}
        value={tab}
        onChange={setTab}
      />
      <RequestList
        key={tab}
        query={query}
        requests={requests}
        standingSeats={standingSeats}
        grouping={grouping}
        decisions={decisions}
        selection={canSelect ? selection : undefined}
        header={
          (requests?.length ?? 0) > 1 ? (
            <GroupingChips value={grouping} onChange={setGrouping} />
          ) : undefined
        }
        empty={
          <NoRequests tab={tab} onSeeAccepted={() => setTab('accepted')} />
        }
      />
      <DecisionSheets decisions={decisions} />
    </Screen>
  );
}
