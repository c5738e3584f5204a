import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decisions, Outcome } from '../../hooks/use-decisions';
import { useFormat } from '../../hooks/use-format';
import { about, describeProblem } from '../../services/i18n';
import {
  DECLINE_REASONS,
  removalReasonsOn,
} from '../../services/quick-reasons';
import { RequestStatusFact } from '../trips/statuses';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { Column } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { ReasonSheet } from './reason-sheet';
import { Facts } from './request-facts';

function OutcomeRow({ outcome }: { outcome: Outcome }): ReactElement {
  const format = useFormat();
  const { request, status, code = 'not_found', params } = outcome;
  return (
    <Column gap="none" testID="outcome">
      <AppText bold colour="heading">
        {format.name(request.passenger)}
      </AppText>
      <Facts>
        <AppText variant="meta">{format.departure(request.trip)}</AppText>
        {status && !outcome.code ? (
          <RequestStatusFact request={{ status }} />
        ) : (
          <Fact
            icon="alert-circle"
            colour="danger"
            text={describeProblem({ code, params })}
          />
        )}
      </Facts>
    </Column>
  );
}

const OUTCOMES_AT_ONCE = 20;

function OutcomeRows({ outcomes }: { outcomes: Outcome[] }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(OUTCOMES_AT_ONCE);
  return (
    <>
      {outcomes.slice(0, shown).map((outcome) => (
        <OutcomeRow key={outcome.id} outcome={outcome} />
      ))}
      {outcomes.length > shown && (
        <Button
          kind="link"
          label={t('requests.showMore')}
          onPress={() => setShown(shown + OUTCOMES_AT_ONCE)}
        />
      )}
    </>
  );
}

function OutcomesSheet({ decisions }: { decisions: Decisions }): ReactElement {
  const { t } = useTranslation();
  const { subject: outcomes = [], isOpen, close } = decisions.outcomes;
  const refused = outcomes.filter(({ code }) => code);
  const done = outcomes.filter(({ code }) => !code);
  const declined = done.filter(({ status }) => status === 'declined');
  const undo = (): void => {
    close();
    decisions.reopen(declined.map(({ request }) => request));
  };
  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={t('requests.resultsDone', {
        done: done.length,
        total: outcomes.length,
      })}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      {declined.length > 0 && (
        <Button
          writes
          kind="outline"
          icon="arrow-undo"
          label={t('requests.undoDeclines')}
          onPress={undo}
        />
      )}
      <OutcomeRows outcomes={[...refused, ...done]} />
    </Sheet>
  );
}

function RemovalSheet({
  decisions,
}: {
  decisions: Decisions;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const seat = decisions.removing.subject;
  return seat ? (
    <ReasonSheet
      key={seat.id}
      sheet={decisions.removing}
      title={t('requests.removeNamed', { name: format.name(seat.passenger) })}
      warning={t('requests.removeWarning', {
        ...about(seat.passenger),
        when: format.departure(seat.trip),
      })}
      reasons={removalReasonsOn(seat.trip)}
      action={t('requests.remove')}
      onSubmit={(message) => decisions.remove(seat, message)}
    />
  ) : null;
}

/** The sheets that `useDecisions` opens. */
export function DecisionSheets({
  decisions,
}: {
  decisions: Decisions;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const requests = decisions.declining.subject ?? [];
  const only = requests.length === 1 ? requests[0] : undefined;
  return (
    <>
      <ReasonSheet
        key={requests.map(({ id }) => id).join()}
        sheet={decisions.declining}
        title={
          only
            ? t('requests.declineNamed', { name: format.name(only.passenger) })
            : t('requests.declineManyTitle')
        }
        reasons={DECLINE_REASONS}
        action={t('requests.decline')}
        onSubmit={(message) => decisions.decline(requests, message)}
      />
      <RemovalSheet decisions={decisions} />
      <OutcomesSheet decisions={decisions} />
    </>
  );
}
