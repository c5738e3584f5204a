import {
  freeSeats,
  type IncomingRequest,
  isStillAhead,
  isTooLateToReopen,
  shareWith,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decisions } from '../../hooks/use-decisions';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import type { Selection } from '../../hooks/use-selection';
import type { Grouping } from '../../utils/request-rows';
import { RequestStatusFact } from '../trips/statuses';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Column, Row } from '../ui/layout';
import { CallButton } from './call-button';
import { DecisionButtons } from './decision-buttons';
import { RiderLine } from './rider-line';
import { Facts, PickupFact, TiesFacts, Words } from './request-facts';
import { SelectBox } from './select-box';
import { SwipeToDecide } from './swipe-to-decide';
import { TripButton } from './trip-button';

interface Props {
  request: IncomingRequest;
  /** What the heading above it already shows. */
  grouping: Grouping;
  decisions: Decisions;
  selection?: Selection<IncomingRequest>;
}

/** It outlasts the toast's Undo, for as long as a decline can be taken back. */
function UndoButton({
  request,
  decisions,
}: Pick<Props, 'request' | 'decisions'>): ReactElement | null {
  const { t } = useTranslation();
  const { now } = useNow();
  return isTooLateToReopen(
    Date.parse(request.decidedAt as string),
    now,
  ) ? null : (
    <Button
      writes
      kind="link"
      icon="arrow-undo"
      label={t('requests.undoDecline')}
      busy={decisions.inFlight(request) === 'reopen'}
      onPress={() => decisions.reopen([request])}
    />
  );
}

/** All that a driver needs in order to decide, or what came of it. */
export function RequestCard({
  request,
  grouping,
  decisions,
  selection,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { passenger, trip, seats } = request;
  const name = format.name(passenger);
  const isPending = request.status === 'pending';
  const fits = seats <= freeSeats(trip);
  const share = format.money(shareWith(trip, seats));
  const accept = (): void => void decisions.accept([request]);

  const isRemovable = !isPending && isStillAhead(request, trip);
  const buttons = (
    <>
      <CallButton kind="icon" person={passenger} />
      {isPending && selection && (
        <SelectBox
          name={grouping === 'trip' ? name : format.departure(trip)}
          requests={[request]}
          selection={selection}
        />
      )}
    </>
  );

  const card = (
    <Card testID="request-card">
      <Row gap="none">
        {grouping === 'trip' ? (
          <RiderLine
            rider={passenger}
            onRemove={
              isRemovable ? () => decisions.removing.open(request) : undefined
            }
          >
            {buttons}
          </RiderLine>
        ) : (
          <>
            <TripButton trip={trip} isAwaited={isPending} />
            {buttons}
          </>
        )}
      </Row>
      <Column gap="xs">
        {grouping === 'trip' && <TiesFacts ties={request} rider={passenger} />}
        <PickupFact pickup={request.pickup} route={trip} />
        <Facts>
          <Fact
            icon="person-outline"
            text={t('common.seats', { count: seats })}
          />
          {request.standingSeatId && (
            <Fact icon="repeat" text={t('requests.regular')} />
          )}
          {!isPending && (
            <RequestStatusFact request={request} reader="driver" />
          )}
          {isPending &&
            (fits ? (
              <Fact
                icon="cash-outline"
                colour="primary"
                text={t('requests.shareBecomes', { share })}
              />
            ) : (
              <Fact
                icon="alert-circle"
                colour="danger"
                text={t('requests.doesNotFit')}
              />
            ))}
        </Facts>
      </Column>
      <Words text={request.note} />
      <Words
        text={request.message}
        isMine={request.reason !== 'rider_cancelled'}
      />
      {request.status === 'declined' && (
        <UndoButton request={request} decisions={decisions} />
      )}
      {isPending && (
        <DecisionButtons
          of={name}
          inFlight={decisions.inFlight(request)}
          cannotAccept={!fits}
          onAccept={accept}
          onDecline={() => decisions.declining.open([request])}
        />
      )}
    </Card>
  );
  return isPending ? (
    <SwipeToDecide
      onAccept={accept}
      onDecline={() => decisions.decline([request])}
    >
      {card}
    </SwipeToDecide>
  ) : (
    card
  );
}
