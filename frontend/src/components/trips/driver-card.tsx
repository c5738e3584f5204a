import type { Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { ProfileHeader } from '../profile/profile-header';
import { CallButton } from '../requests/call-button';
import { SharedCirclesFact } from '../requests/request-facts';
import { PersonActions } from '../trust/person-actions';
import { Card } from '../ui/card';
import { VehicleLine } from '../vehicles/vehicle-line';

/** Who is driving, and the car to look for. A driver sees only the car. */
export function DriverCard({
  trip: { driver, sharedCircles, vehicle },
  isDriving,
}: {
  trip: Trip;
  isDriving: boolean;
}): ReactElement {
  return (
    <Card testID="driver-card">
      {!isDriving && (
        <ProfileHeader person={driver}>
          <PersonActions person={driver} />
        </ProfileHeader>
      )}
      <SharedCirclesFact circles={sharedCircles} />
      <VehicleLine vehicle={vehicle} />
      {!isDriving && <CallButton kind="outline" person={driver} />}
    </Card>
  );
}
