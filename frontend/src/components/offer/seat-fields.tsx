import {
  costShare,
  offerFields,
  suggestedSeats,
  type Vehicle,
} from '@carpool/common';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { useVehicles } from '../../hooks/use-vehicles';
import { FormTextField } from '../form/text-field';
import { Banner } from '../ui/banner';
import { CarField } from '../vehicles/car-field';
import { FieldPair } from './field-pair';

function ShareBanner({
  seats,
  fuelCost,
}: {
  seats: string;
  fuelCost: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const count = offerFields.seats.parse(seats).value;
  const cost = offerFields.fuelCost.parse(fuelCost).value;
  if (count === undefined || cost === undefined) return null;
  const text =
    cost === 0
      ? t('offer.free')
      : t(count === 1 ? 'offer.shareOfOne' : 'offer.share', {
          most: format.money(costShare(cost, 1)),
          least: format.money(costShare(cost, count)),
        });
  return <Banner icon="wallet-outline" colour="success" text={text} />;
}

/** The car, the seats on offer, the fuel cost and what each person pays. */
export function SeatFields({ form }: { form: RideForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = form;
  const car = useRideField(form, 'vehicleId');
  const [seats, fuelCost] = useWatch({ control, name: ['seats', 'fuelCost'] });
  const cars = useVehicles().data;

  // Not through `onChange`: a suggestion is no edit, and leaving should not ask about it.
  const suggested = car.value === null ? cars?.[0] : undefined;
  useEffect(() => {
    if (!suggested) return;
    setValue('vehicleId', suggested.id);
    if (!seats) setValue('seats', format.number(suggestedSeats(suggested)));
  }, [suggested, seats, setValue, format]);

  function choose(next: Vehicle): void {
    const last = cars?.find(({ id }) => id === car.value);
    const typed = offerFields.seats.parse(seats).value;
    const isOwnNumber =
      typed !== undefined && !(last && typed === suggestedSeats(last));
    car.onChange(next.id);
    if (isOwnNumber) return;
    setValue('seats', format.number(suggestedSeats(next)), {
      shouldValidate: true,
    });
  }

  return (
    <>
      <CarField label={t('offer.car')} {...car} onChange={choose} />
      <FieldPair>
        <FormTextField
          control={control}
          name="fuelCost"
          label={t('offer.fuelCost')}
          icon="cash-outline"
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="seats"
          label={t('offer.seats')}
          icon="people-outline"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </FieldPair>
      <ShareBanner seats={seats} fuelCost={fuelCost} />
    </>
  );
}
