import { isStillAhead, type RequestSummary, type Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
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
  const format = useFormat();
  const { giveUp, isPending } = useGiveUpSeat();
  const { status, standingSeatId } = request;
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
          <RequestStatusFact request={request} reader="rider" />
          <Fact
            icon="person-outline"
            text={t('common.seats', { count: request.seats })}
          />
        </Facts>
        {status === 'pending' && (
          <AppText variant="meta">
            {t(
              trip.status === 'active'
                ? 'tripDetail.answerByThoughStarted'
                : 'tripDetail.answerBy',
              { time: format.time(trip.localTime) },
            )}
          </AppText>
        )}
        {isSeatFreed && (
          <Fact
            icon="sparkles"
            colour="success"
            text={t('tripDetail.seatFreed')}
          />
        )}
        {!request.reason && <PickupFact pickup={request.pickup} route={trip} />}
        <Words isMine text={request.note} />
        <Words
          isMine={request.reason === 'rider_cancelled'}
          text={request.message}
        />
      </Column>
      {isStillAhead(request, trip) && (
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
