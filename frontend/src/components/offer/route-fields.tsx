import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { NearHomeWarning } from '../places/near-home-warning';
import { PlaceField } from '../places/place-field';

export function RouteFields({ form }: { form: RideForm }): ReactElement {
  const { t } = useTranslation();
  const from = useRideField(form, 'from');
  const to = useRideField(form, 'to');
  return (
    <>
      <PlaceField
        label={t('offer.from')}
        near={to.value ?? undefined}
        {...from}
      />
      <PlaceField
        label={t('offer.to')}
        near={from.value ?? undefined}
        {...to}
      />
      <NearHomeWarning
        start={from.value}
        end={to.value}
        onMove={from.onChange}
        onMoveEnd={to.onChange}
      />
    </>
  );
}
