import { isOver, type RequestSummary, type Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiveUpSeat } from '../../hooks/use-give-up-seat';
import { Facts, PickupFact, Words } from '../requests/request-facts';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Column, Row } from '../ui/layout';
import { RequestStatusFact } from './statuses';

interface Props {
  trip: Trip;
  request: RequestSummary;
  /** The trip was full, and no longer is. */
  isSeatFreed: boolean;
}

/** Where a rider's own request stands, and why. */
export function MyRequestCard({
  trip,
  request,
  isSeatFreed,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { giveUp, isPending } = useGiveUpSeat();
  const { status, standingSeatId } = request;
  const mayCancel =
    (status === 'pending' || status === 'accepted') && !isOver(trip);
  const cancelling =
    status === 'pending'
      ? 'cancelRequest'
      : standingSeatId
        ? 'skipTrip'
        : 'cancelSeat';
  return (
    <Card testID="my-request">
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t('tripDetail.yourRequest')}
        </AppText>
        <Facts>
          <RequestStatusFact request={request} />
          <Fact
            icon="person-outline"
            text={t('common.seats', { count: request.seats })}
          />
        </Facts>
        <Words text={request.message} />
        {status === 'pending' && (
          <AppText variant="meta">{t('tripDetail.answerBy')}</AppText>
        )}
        {isSeatFreed && (
          <Fact
            icon="sparkles"
            colour="success"
            text={t('tripDetail.seatFreed')}
          />
        )}
        {!request.reason && <PickupFact pickup={request.pickup} route={trip} />}
      </Column>
      {mayCancel && (
        <Row>
          <Button
            writes
            kind="dangerLink"
            label={t(`tripDetail.${cancelling}`)}
            busy={isPending}
            onPress={() => void giveUp(request, trip)}
          />
        </Row>
      )}
    </Card>
  );
}
