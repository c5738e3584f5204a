import { goesTheSameWay, routeBetween } from '@carpool/common';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat } from './use-format';
import type { OwnRides } from './use-own-rides';
import type { RideForm } from './use-ride-form';
import { useVehicles } from './use-vehicles';

/** Fills a new ride's cost, car and seats from one that the driver offers on that route, either way. */
export function useUsualOffer(
  { control, getValues, isEdited, setValue }: RideForm,
  { schedules, trips }: OwnRides,
): void {
  const format = useFormat();
  const cars = useVehicles().data;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const ways =
    from && to ? [routeBetween(from, to), routeBetween(to, from)] : [];
  const usual = [...schedules, ...trips].find((ride) =>
    ways.some((way) => goesTheSameWay(ride, way)),
  );

  const fill = useEffectEvent(() => {
    if (!usual || getValues('fuelCost') !== '') return;
    setValue('fuelCost', format.number(usual.fuelCost));
    const hasCar = cars?.some(({ id }) => id === usual.vehicleId);
    if (!hasCar || isEdited('vehicleId') || isEdited('seats')) return;
    setValue('vehicleId', usual.vehicleId);
    setValue('seats', format.number(usual.seats));
  });
  const isReady = usual !== undefined && cars !== undefined;
  useEffect(() => {
    if (isReady) fill();
  }, [isReady]);
}
