import type { Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileHeader } from '../profile/profile-header';
import { CallButton } from '../requests/call-button';
import { PersonActions } from '../trust/person-actions';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { PlateBadge } from '../vehicles/plate-badge';

/** Who is driving, and the car to look for. A driver sees only the car. */
export function DriverCard({
  trip: { driver, vehicle },
  isDriving,
}: {
  trip: Trip;
  isDriving: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="driver-card">
      {!isDriving && (
        <ProfileHeader person={driver}>
          <PersonActions person={driver} />
        </ProfileHeader>
      )}
      <Row>
        <Column grow gap="none">
          <AppText bold colour="heading">
            {t('tripDetail.car', { make: vehicle.make, model: vehicle.model })}
          </AppText>
          <AppText variant="meta">{vehicle.colour}</AppText>
        </Column>
        <PlateBadge plate={vehicle} />
      </Row>
      {!isDriving && <CallButton kind="outline" person={driver} />}
    </Card>
  );
}
