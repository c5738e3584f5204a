import type { Trip, TripRider } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { RequestStatusFact } from '../trips/statuses';
import { Fact } from '../ui/fact';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { CallButton } from './call-button';
import { RiderLine } from './rider-line';
import { Facts, PickupFact, Words } from './request-facts';

interface Props {
  rider: TripRider;
  trip: Trip;
  onRemove?: () => void;
  /** Absent where there is no order to change; `false` for a way that is closed. */
  moves?: Record<'earlier' | 'later', (() => void) | false>;
}

/** A confirmed rider as their driver sees them, for a numbered row. */
export function RiderRow({
  rider,
  trip,
  onRemove,
  moves,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().name(rider.passenger);
  const arrow = (
    icon: 'arrow-up' | 'arrow-down',
    label: string,
    move: (() => void) | false,
  ): ReactElement => (
    <IconButton
      writes
      icon={icon}
      name={label}
      disabled={!move}
      onPress={() => move && move()}
    />
  );
  return (
    <>
      <Row gap="none">
        <RiderLine rider={rider.passenger} onRemove={onRemove} />
      </Row>
      <PickupFact pickup={rider.pickup} route={trip} />
      <Facts>
        <Fact
          icon="person-outline"
          text={t('common.seats', { count: rider.seats })}
        />
        {rider.standingSeatId && (
          <Fact icon="repeat" text={t('requests.regular')} />
        )}
        {rider.status === 'pickedUp' && <RequestStatusFact request={rider} />}
      </Facts>
      <Words text={rider.note} />
      <Row wrap gap="none">
        <CallButton person={rider.passenger} />
        {moves && (
          <Row gap="none" style={styles.arrows}>
            {arrow(
              'arrow-up',
              t('requests.moveEarlier', { name }),
              moves.earlier,
            )}
            {arrow(
              'arrow-down',
              t('requests.moveLater', { name }),
              moves.later,
            )}
          </Row>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  arrows: { marginStart: 'auto' },
});
