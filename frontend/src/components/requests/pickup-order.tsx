import {
  isOver,
  isStillAhead,
  type Trip,
  type TripRider,
} from '@carpool/common';
import type { ReactElement } from 'react';
import type { Decisions } from '../../hooks/use-decisions';
import { useReorderPickups } from '../../hooks/use-requests';
import { HAS_SERVER } from '../../services/backend';
import { Column } from '../ui/layout';
import { NumberedRow } from '../ui/numbered-row';
import { RiderRow } from './rider-row';

interface Props {
  trip: Trip;
  riders: TripRider[];
  decisions: Decisions;
}

/** A trip's riders, for its driver to reorder, call and remove. */
export function PickupOrder({ trip, riders, decisions }: Props): ReactElement {
  const reorder = useReorderPickups();
  const hasOrder = HAS_SERVER && !isOver(trip) && riders.length > 1;

  function mover(from: number, to: number): (() => void) | false {
    if (!riders[to] || reorder.isPending) return false;
    return () => {
      const requestIds = riders.map(({ id }) => id);
      requestIds.splice(to, 0, ...requestIds.splice(from, 1));
      reorder.run({ tripId: trip.id, requestIds });
    };
  }

  return (
    <Column gap="none">
      {riders.map((rider, index) => (
        <NumberedRow
          key={rider.id}
          testID="rider"
          number={index + 1}
          isLast={index === riders.length - 1}
        >
          <RiderRow
            rider={rider}
            trip={trip}
            onRemove={
              isStillAhead(rider, trip)
                ? () => decisions.removing.open({ ...rider, trip })
                : undefined
            }
            moves={
              hasOrder
                ? {
                    earlier: mover(index, index - 1),
                    later: mover(index, index + 1),
                  }
                : undefined
            }
          />
        </NumberedRow>
      ))}
    </Column>
  );
}
