import type { TripRider } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useMe } from '../../hooks/use-me';
import { useRequestAction } from '../../hooks/use-requests';
import { about } from '../../services/i18n';
import type { Ride } from '../../stores/live.store';
import { CallButton } from '../requests/call-button';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { Column, MainColumn, Row } from '../ui/layout';
import { NumberedRow } from '../ui/numbered-row';

function PickedUpButton({ rider }: { rider: TripRider }): ReactElement {
  const { t } = useTranslation();
  const action = useRequestAction();
  const { passenger } = rider;
  return (
    <Button
      writes
      kind="success"
      label={t('live.pickedUp', about(passenger))}
      name={t('live.markPickedUp', {
        name: passenger.displayName,
        ...about(passenger),
      })}
      busy={action.isPending}
      onPress={() => action.run({ id: rider.id, action: 'pickup' })}
    />
  );
}

export function PickupList({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { trip, riders } = ride;
  if (riders.length === 0) {
    return <AppText colour="textSecondary">{t('live.noRiders')}</AppText>;
  }
  return (
    <Column gap="xs">
      <AppText role="heading" variant="meta" bold>
        {t('live.order')}
      </AppText>
      <Column gap="none">
        {riders.map((rider, index) => {
          const { passenger, pickup, note } = rider;
          const isWaiting = rider.status === 'accepted';
          const facts = t('common.dotted', {
            first: t(`common.gender.${passenger.gender}`),
            second: t('common.seats', { count: rider.seats }),
          });
          return (
            <NumberedRow
              key={rider.id}
              testID="pickup-row"
              number={index + 1}
              isLast={index === riders.length - 1}
            >
              <Row wrap>
                <MainColumn gap="none">
                  <AppText bold colour="heading">
                    {passenger.id === me.id
                      ? t('live.you', about(me))
                      : format.name(passenger)}
                  </AppText>
                  <AppText variant="meta">{facts}</AppText>
                  {isWaiting && pickup && (
                    <AppText variant="meta">
                      {format.address(pickup.address)}
                    </AppText>
                  )}
                </MainColumn>
                {!isWaiting && (
                  <Fact
                    icon="checkmark-circle"
                    colour="success"
                    text={t('live.inCar')}
                  />
                )}
                {isWaiting && trip.driverId === me.id && (
                  <PickedUpButton rider={rider} />
                )}
              </Row>
              {isWaiting && note ? (
                <AppText variant="meta">
                  {t('notices.quote', { message: note })}
                </AppText>
              ) : null}
              {isWaiting && trip.driverId === me.id && (
                <CallButton person={passenger} />
              )}
            </NumberedRow>
          );
        })}
      </Column>
    </Column>
  );
}
