import { isOver, type Trip, type TripRider } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useReorderPickups, useRequestAction } from '../../hooks/use-requests';
import { useSheetSubject } from '../../hooks/use-sheet-subject';
import { HAS_SERVER } from '../../services/backend';
import { about } from '../../services/i18n';
import { showToast } from '../../services/toasts';
import { Column } from '../ui/layout';
import { NumberedRow } from '../ui/numbered-row';
import { REMOVAL_REASONS } from '../../services/quick-reasons';
import { ReasonSheet } from './reason-sheet';
import { RiderRow } from './rider-row';

interface Props {
  trip: Trip;
  riders: TripRider[];
}

/** A trip's riders, for its driver to reorder, call and remove. */
export function PickupOrder({ trip, riders }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reorder = useReorderPickups();
  const action = useRequestAction();
  const removing = useSheetSubject<TripRider>();
  const leaving = removing.subject;
  const hasOrder = HAS_SERVER && !isOver(trip) && riders.length > 1;

  function mover(from: number, to: number): (() => void) | false {
    if (!riders[to] || reorder.isPending) return false;
    return () => {
      const requestIds = riders.map(({ id }) => id);
      requestIds.splice(to, 0, ...requestIds.splice(from, 1));
      reorder.run({ tripId: trip.id, requestIds });
    };
  }

  function remove({ id, passenger }: TripRider, message: string): void {
    removing.close();
    action.run(
      { id, action: 'cancel', message },
      {
        onDone: () =>
          showToast(t('requests.removed', { name: format.name(passenger) })),
      },
    );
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
              rider.status === 'accepted' && !isOver(trip)
                ? () => removing.open(rider)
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
      {leaving && (
        <ReasonSheet
          key={`removing ${leaving.id}`}
          sheet={removing}
          title={t('requests.removeNamed', {
            name: format.name(leaving.passenger),
          })}
          warning={t('requests.removeWarning', about(leaving.passenger))}
          reasons={REMOVAL_REASONS}
          action={t('requests.remove')}
          onSubmit={(message) => remove(leaving, message)}
        />
      )}
    </Column>
  );
}
