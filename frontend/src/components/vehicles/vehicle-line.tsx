import { colourIn, type TripVehicle } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../stores/settings.store';
import { carName } from '../../utils/format';
import { AppText } from '../ui/app-text';
import { MainColumn, Row } from '../ui/layout';
import { PlateBadge } from './plate-badge';

/** What a rider looks for in the street: make, colour and plate. */
export function VehicleLine({
  vehicle,
}: {
  vehicle: TripVehicle;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Row wrap>
      <MainColumn gap="none">
        <AppText bold colour="heading">
          {carName(vehicle)}
        </AppText>
        <AppText variant="meta">
          {t('vehicles.details', {
            colour: colourIn(language, vehicle.colour),
            seats: t('common.seats', { count: vehicle.seats }),
          })}
        </AppText>
      </MainColumn>
      <PlateBadge plate={vehicle} />
    </Row>
  );
}
