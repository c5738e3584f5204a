import { expiredByStandingSeat, type StandingSeat } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExpiryWarning } from '../../hooks/use-expiry-warning';
import { useFormat } from '../../hooks/use-format';
import { usePendingRequests } from '../../hooks/use-requests';
import { useStandingSeatAction } from '../../hooks/use-standing-seats';
import { about } from '../../services/i18n';
import { showToast } from '../../services/toasts';
import { CallButton } from '../requests/call-button';
import { DecisionButtons } from '../requests/decision-buttons';
import { DECLINE_REASONS, REMOVAL_REASONS } from '../../services/quick-reasons';
import { ReasonSheet } from '../requests/reason-sheet';
import { TiesFacts, Words } from '../requests/request-facts';
import { RiderLine } from '../requests/rider-line';
import { SwipeToDecide } from '../requests/swipe-to-decide';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Row } from '../ui/layout';
import { SeatStatusFact, SeatTerms } from './seat-facts';

const DONE = {
  accept: 'standingSeats.accepted',
  decline: 'requests.declined',
  reopen: 'requests.reopened',
  cancel: 'standingSeats.ended',
} as const;

/** A standing seat as its driver sees it: to decide once, or to end. Key it by the seat. */
export function RegularCard({ seat }: { seat: StandingSeat }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useStandingSeatAction();
  const [sent, setSent] = useState<keyof typeof DONE>();
  const [asking, setAsking] = useState<StandingSeat['status']>();
  const { passenger, status, fullWeekdays } = seat;
  const name = format.name(passenger);
  const isPending = status === 'pending';
  const waiting = usePendingRequests(isPending).data ?? [];
  const confirmExpiry = useExpiryWarning();

  function act(action: keyof typeof DONE, message?: string): void {
    setAsking(undefined);
    setSent(action);
    const undo =
      action === 'decline'
        ? { label: t('common.undo'), onPress: () => act('reopen') }
        : undefined;
    write.run(
      { id: seat.id, action, message },
      {
        onDone: () =>
          showToast(t(DONE[action], { name, ...about(passenger) }), {
            action: undo,
          }),
      },
    );
  }

  async function accept(): Promise<void> {
    if (await confirmExpiry(expiredByStandingSeat(seat, waiting)))
      act('accept');
  }

  const ask = (): void => setAsking(status);

  const card = (
    <Card testID="regular-card">
      <Row gap="none">
        <RiderLine rider={passenger} />
      </Row>
      {seat.ties && <TiesFacts ties={seat.ties} rider={passenger} />}
      <SeatTerms seat={seat} />
      {!isPending && <SeatStatusFact seat={seat} />}
      <Words text={seat.message} />
      {fullWeekdays.length > 0 && (
        <Fact
          icon="alert-circle"
          colour="danger"
          text={t('standingSeats.fullOn', {
            days: format.weekdays(fullWeekdays),
          })}
        />
      )}
      {isPending && (
        <DecisionButtons
          of={name}
          inFlight={write.isPending ? sent : undefined}
          cannotAccept={fullWeekdays.length > 0}
          onAccept={() => void accept()}
          onDecline={ask}
        />
      )}
      {status === 'accepted' && (
        <Row wrap gap="l">
          <CallButton person={passenger} />
          <Button
            writes
            kind="dangerLink"
            label={t('standingSeats.end')}
            name={t('standingSeats.endNamed', { name })}
            busy={write.isPending}
            onPress={ask}
          />
        </Row>
      )}
    </Card>
  );

  return (
    <>
      {isPending ? (
        <SwipeToDecide
          onAccept={() => void accept()}
          onDecline={() => act('decline')}
        >
          {card}
        </SwipeToDecide>
      ) : (
        card
      )}
      <ReasonSheet
        sheet={{ isOpen: asking === status, close: () => setAsking(undefined) }}
        title={t(
          isPending ? 'requests.declineNamed' : 'standingSeats.endNamed',
          { name },
        )}
        warning={isPending ? undefined : t('standingSeats.endWarning')}
        reasons={isPending ? DECLINE_REASONS : REMOVAL_REASONS}
        action={t(isPending ? 'requests.decline' : 'standingSeats.end')}
        onSubmit={(message) => act(isPending ? 'decline' : 'cancel', message)}
      />
    </>
  );
}
